import type { ReactElement } from 'react';
import { DetailScreen, type Loadable, shownData } from '../../../components';

interface WithRecordProps<Data> {
  title: string;
  query: Loadable<Data>;
  children: (data: Data) => ReactElement;
}

/** Holds a form back until the record that it starts from is here. */
export function WithRecord<Data>({
  children,
  ...screen
}: WithRecordProps<Data>): ReactElement {
  const data = shownData(screen.query);
  return data === undefined ? (
    <DetailScreen {...screen}>{() => null}</DetailScreen>
  ) : (
    children(data)
  );
}
