import {
  DarkTheme,
  type LinkingOptions,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../theme';

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
  },
};

interface ContainerProps {
  children: ReactNode;
  linking?: LinkingOptions<ParamListBase>;
}

export function Container({ children, linking }: ContainerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = (options?: { title?: string }): string =>
    [...new Set([options?.title, t('common.appName')])]
      .filter(Boolean)
      .join(' · ');
  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter }}
    >
      {children}
    </NavigationContainer>
  );
}
