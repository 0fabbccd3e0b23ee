import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../molecules/Chips';
import type { Option } from '../molecules/Segments';
import { OptionSheet } from './OptionSheet';

interface FilterChipProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that opens a list, for a filter with many values. */
export function FilterChip<Value extends string>({
  label,
  ...choice
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      <Chip
        icon="chevron-down"
        label={chosen?.label ?? label}
        selected={!!chosen}
        opens
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        {...choice}
        visible={open}
        title={label}
        clear={{
          label: t('common.all'),
          onPress: () => choice.onChange(undefined),
        }}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
