import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '../../theme';

/** Spins for the user's own pull only, not for background refreshes. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined
): ReactElement<RefreshControlProps> | undefined {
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
