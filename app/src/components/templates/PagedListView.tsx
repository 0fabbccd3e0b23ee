import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import { messageOf } from '../../api/errors';
import type { PagedList } from '../../hooks/api/usePagedList';
import { useOnline } from '../../hooks/useOnline';
import { space } from '../../theme';
import { Column } from '../atoms/Layout';
import { Spinner } from '../atoms/Spinner';
import { Notice } from '../molecules/Notice';
import {
  EmptyState,
  type EmptyStateProps,
  ErrorState,
  Skeleton,
} from '../molecules/States';
import { useRefresh } from './useRefresh';

export interface PagedListViewProps<Item> {
  list: PagedList<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the list: a search field, chips, a summary card. */
  above?: ReactNode;
  /** The item's `id` unless given. */
  keyOf?: (item: Item) => string;
  listProps?: Partial<FlatListProps<Item>> & { ref?: Ref<FlatList<Item>> };
}

const idOf = (item: unknown): string => (item as { id: string }).id;

export function PagedListView<Item>({
  list,
  renderItem,
  empty,
  above,
  keyOf = idOf,
  listProps,
}: PagedListViewProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { items, error, refetch } = list;
  // Offline, the banner above the navigator has said so already.
  const stale = useOnline() && items && error && (
    <Notice
      tone="caution"
      message={messageOf(error)}
      action={{ label: t('common.retry'), onPress: () => void refetch() }}
    />
  );
  const placeholder = items ? (
    <EmptyState {...empty} />
  ) : error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <Skeleton />
  );
  return (
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={item => keyOf(item)}
      renderItem={({ item }) => (
        <View style={styles.apart}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={
        above || stale ? (
          <Column gap="sm" style={styles.apart}>
            {above}
            {stale}
          </Column>
        ) : null
      }
      ListEmptyComponent={placeholder}
      ListFooterComponent={list.hasMore && !error ? <Spinner /> : null}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      refreshControl={useRefresh(refetch)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
  // Not the container's `gap`: the list draws nothing while its scroll offset
  // falls between two measured rows.
  apart: { paddingBottom: space.md },
});
