import { useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import type { PagedListViewProps } from '../../../components';
import { rewindAlerts } from '../../../hooks/api/alertRefresh';
import type { QueueRow } from './useQueue';

const FAR_SCREENS = 3;
const LAYOUT_MS = 100;

interface QueueScroll {
  listProps: PagedListViewProps<QueueRow>['listProps'];
  /** Far enough down to be offered a way back. */
  far: boolean;
  toTop: () => void;
  toRow: (id: string) => void;
}

export function useQueueScroll(rows: QueueRow[] | undefined): QueueScroll {
  const ref = useRef<FlatList<QueueRow>>(null);
  const [far, setFar] = useState(false);
  const toIndex = (index: number): void => {
    if (index < 0 || index >= (ref.current?.props.data?.length ?? 0)) return;
    ref.current?.scrollToIndex({ index, viewPosition: 0.5 });
  };
  return {
    far,
    toTop: () => ref.current?.scrollToOffset({ offset: 0, animated: false }),
    toRow: id => toIndex(rows?.findIndex(row => row.id === id) ?? -1),
    listProps: {
      ref,
      windowSize: 7,
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        const screens = contentOffset.y / layoutMeasurement.height;
        setFar(screens > FAR_SCREENS);
        if (screens < 1) rewindAlerts();
      },
      // A row that was never drawn has no known place: go near it, and retry.
      onScrollToIndexFailed: ({ index, averageItemLength }) => {
        ref.current?.scrollToOffset({
          offset: index * averageItemLength,
          animated: false,
        });
        setTimeout(() => toIndex(index), LAYOUT_MS);
      },
    },
  };
}
