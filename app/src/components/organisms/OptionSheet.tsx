import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../atoms/Icon';
import { Group, GroupRow } from '../molecules/Group';
import { SearchField } from '../molecules/SearchField';
import type { Option } from '../molecules/Segments';
import { EmptyState } from '../molecules/States';
import { Sheet } from './Sheet';

const SEARCH_FROM = 12;

interface OptionSheetProps<Value extends string> {
  visible: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Adds a first row that takes the choice back. */
  clear?: { label: string; onPress: () => void };
  onClose: () => void;
}

export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  clear,
  onClose,
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const sought = search.trim().toLowerCase();
  // The value too: a district is found by its English name in any language.
  const found = options.filter(option =>
    Object.values(option).join(' ').toLowerCase().includes(sought)
  );
  const searchable = options.length >= SEARCH_FROM;
  const close = (): void => {
    setSearch('');
    onClose();
  };
  const row = (option: Option, chosen: boolean, choose: () => void) => (
    <GroupRow
      key={option.value}
      title={option.label}
      subtitle={option.detail}
      value={option.count}
      after={chosen && <Icon name="checkmark" color="accent" />}
      onPress={() => {
        choose();
        close();
      }}
    />
  );
  return (
    <Sheet
      {...sheet}
      onClose={close}
      tall={searchable}
      pinned={
        searchable && (
          <SearchField
            label={t('common.search')}
            value={search}
            onChangeText={setSearch}
          />
        )
      }
    >
      {found.length === 0 ? (
        <EmptyState icon="search" message={t('common.noMatches')} />
      ) : (
        <Group>
          {clear &&
            !sought &&
            row({ value: '', label: clear.label }, !value, clear.onPress)}
          {found.map(option =>
            row(option, option.value === value, () => onChange(option.value))
          )}
        </Group>
      )}
    </Sheet>
  );
}
