import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { Boundary } from '../components';

const Native = createNativeStackNavigator();

interface StackProps {
  root: string;
  screens: Record<string, { component: ComponentType }>;
}

export function Stack({ root, screens }: StackProps): ReactElement {
  return (
    <Native.Navigator
      initialRouteName={root}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Boundary>{children}</Boundary>}
    >
      {Object.entries(screens).map(([name, { component }]) => (
        <Native.Screen key={name} name={name} component={component} />
      ))}
    </Native.Navigator>
  );
}
