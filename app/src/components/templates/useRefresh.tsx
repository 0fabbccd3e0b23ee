import { NavigationContext } from '@react-navigation/native';
import {
  type ReactElement,
  use,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '../../theme';

type Refresh = (() => Promise<unknown>) | undefined;

const LONG_AWAY_MS = 5_000;

/** A tab stays mounted, so coming back to it would show an old answer. */
function useRefreshOnReturn(refresh: Refresh): void {
  const navigation = use(NavigationContext);
  const onReturn = useEffectEvent(() => void refresh?.());
  useEffect(() => {
    let leftAt = Infinity;
    const stops = [
      navigation?.addListener('blur', () => (leftAt = Date.now())),
      navigation?.addListener('focus', () => {
        if (Date.now() - leftAt > LONG_AWAY_MS) onReturn();
      }),
    ];
    return () => stops.forEach(stop => stop?.());
  }, [navigation]);
}

/** Refreshes on a pull, with a spinner, and on a return, without one. */
export function useRefresh(
  refresh: Refresh
): ReactElement<RefreshControlProps> | undefined {
  useRefreshOnReturn(refresh);
  const [pulling, setPulling] = useState(false);
  return (
    refresh && (
      <RefreshControl
        refreshing={pulling}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.raised}
        onRefresh={() => {
          setPulling(true);
          void refresh().finally(() => setPulling(false));
        }}
      />
    )
  );
}
