import { CommonActions } from '@react-navigation/native';
import { type Target, useAppNavigation } from '../../navigation/params';

export function useOpen(): (target: Target) => void {
  const navigation = useAppNavigation();
  return ({ name, params }) =>
    navigation.dispatch(CommonActions.navigate(name, params));
}
