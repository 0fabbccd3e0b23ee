import { DAY_MS, indianDay, parseDay } from '@mining-permits/contract/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../hooks/useAppForm';
import { useLabels } from '../../hooks/useLabels';
import { dayOf, typedDay } from '../../utils/typed';
import { Row } from '../atoms/Layout';
import { DateField } from '../form/typedFields';
import { Chip } from '../molecules/Chips';
import { FormSheet } from './Dialogs';

/** Indian days as YYYY-MM-DD, both included. */
export interface Days {
  from: string;
  to: string;
}

interface Preset {
  label: string;
  days: Days | undefined;
}

interface DaysChipProps {
  value: Days | undefined;
  onChange: (days: Days | undefined) => void;
  /** In place of the recent periods, and of the choice of all days. */
  presets?: Preset[];
}

/** How many days ago each begins and ends. */
const PRESETS = [
  ['today', 0, 0],
  ['yesterday', 1, 1],
  ['week', 6, 0],
  ['month', 29, 0],
] as const;

const daysAgo = (days: number): string =>
  indianDay(new Date(Date.now() - days * DAY_MS));

function DaysSheet({
  value,
  onChange,
  presets,
  onClose,
}: DaysChipProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    defaults: {
      from: value ? typedDay(value.from) : '',
      to: typedDay(value?.to ?? daysAgo(0)),
    },
  });
  const offered: Preset[] = presets ?? [
    { label: t('common.all'), days: undefined },
    ...PRESETS.map(([name, from, to]) => ({
      label: t(`form.days.${name}`),
      days: { from: daysAgo(from), to: daysAgo(to) },
    })),
  ];
  const choose = (days?: Days): void => {
    onChange(days);
    onClose();
  };
  const onPress = form.submit(({ from, to }) =>
    choose({ from: dayOf(from), to: dayOf(to) })
  );
  return (
    <FormSheet
      visible
      title={t('form.days.date')}
      form={form}
      submit={{ label: t('common.done'), onPress }}
      onClose={onClose}
    >
      <Row wrap>
        {offered.map(({ label, days }) => (
          <Chip key={label} label={label} onPress={() => choose(days)} />
        ))}
      </Row>
      <DateField
        control={form.control}
        name="from"
        label={t('form.days.from')}
      />
      <DateField
        control={form.control}
        name="to"
        label={t('form.days.to')}
        check={day =>
          day < (parseDay(form.getValues('from')) ?? day) &&
          t('form.days.backwards')
        }
      />
    </FormSheet>
  );
}

/** A filter by day: a recent period in one tap, or any typed range. */
export function DaysChip(days: DaysChipProps): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const [open, setOpen] = useState(false);
  const { value, presets } = days;
  const preset = presets?.find(
    each => each.days?.from === value?.from && each.days?.to === value?.to
  );
  const ends = value && [...new Set([value.from, value.to])].map(labels.day);
  return (
    <>
      <Chip
        icon="chevron-down"
        label={preset?.label ?? ends?.join(' – ') ?? t('form.days.date')}
        selected={!!value}
        opens
        onPress={() => setOpen(true)}
      />
      {open && <DaysSheet {...days} onClose={() => setOpen(false)} />}
    </>
  );
}
