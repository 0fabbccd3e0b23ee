import { type ReactElement, type ReactNode, useState } from 'react';
import { type Loadable, Loaded, shownData } from '../molecules/Loaded';
import { Segments } from '../molecules/Segments';
import { ActionBar, type Actions } from '../organisms/ActionBar';
import type { HeaderProps } from '../organisms/Header';
import { Screen } from './Screen';

interface Pane {
  label: string;
  content: ReactNode;
}

/** A segmented control over the chosen pane. */
export function Panes({ panes }: { panes: (Pane | false)[] }): ReactElement {
  const [chosen, setChosen] = useState('0');
  const shown = panes.filter(pane => !!pane);
  return (
    <>
      <Segments
        options={shown.map(({ label }, at) => ({ label, value: String(at) }))}
        value={chosen}
        onChange={setChosen}
      />
      {shown[Number(chosen)]?.content}
    </>
  );
}

interface DetailFrameProps<Data> extends HeaderProps {
  query: Loadable<Data>;
  /** Usually a `Hero`, then `Panes` of `Group`s, then any dialogs. */
  children: (data: Data) => ReactNode;
  actions?: (data: Data) => Actions;
}

export function DetailScreen<Data>({
  query,
  children,
  actions,
  ...header
}: DetailFrameProps<Data>): ReactElement {
  const data = shownData(query);
  const offered = data !== undefined && actions ? actions(data) : [];
  return (
    <Screen
      {...header}
      onRefresh={query.refetch}
      footer={offered.some(Boolean) && <ActionBar actions={offered} />}
    >
      <Loaded query={query} skeletonCards={3}>
        {children}
      </Loaded>
    </Screen>
  );
}
