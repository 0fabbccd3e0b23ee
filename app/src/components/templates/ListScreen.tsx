import type { ReactElement } from 'react';
import { PagedListView, type PagedListViewProps } from './PagedListView';
import { FixedScreen, type FrameProps } from './Screen';

/** A paged list under a header. Children are for its sheets and dialogs. */
export function ListScreen<Item>({
  title,
  subtitle,
  status,
  action,
  footer,
  wide,
  children,
  ...list
}: FrameProps & PagedListViewProps<Item>): ReactElement {
  return (
    <FixedScreen {...{ title, subtitle, status, action, footer, wide }}>
      <PagedListView {...list} />
      {children}
    </FixedScreen>
  );
}
