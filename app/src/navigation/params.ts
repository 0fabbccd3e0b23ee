import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/**
 * Each area adds its screens here by declaration merging. Params are strings,
 * since they must survive as a URL.
 */
export interface ScreenParams {
  Home: undefined;
}

export type ScreenName = keyof ScreenParams;
export type ParamList = { [Name in ScreenName]: ScreenParams[Name] };

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  ParamList,
  Name
>;

/** A screen with its params, as data. */
export type Target = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? { name: Name; params?: ScreenParams[Name] }
    : { name: Name; params: ScreenParams[Name] };
}[ScreenName];

export const useAppNavigation = (): NativeStackNavigationProp<ParamList> =>
  useNavigation();
