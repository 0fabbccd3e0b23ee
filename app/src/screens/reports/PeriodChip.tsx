import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, DateField, FormSheet, Group, GroupRow } from '../../components';
import { useAppForm } from '../../hooks/useAppForm';
import { dayOf, typedDay } from '../../utils/typed';
import { type Period, PRESETS, presetsAt } from './periods';

interface PeriodChipProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodChip({
  period,
  onChange,
}: PeriodChipProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const form = useAppForm({ defaults: { from: '', to: '' } });
  const presets = presetsAt(new Date());
  const chosen = PRESETS.find(
    name => presets[name].from === period.from && presets[name].to === period.to
  );
  const choose = (next: Period): void => {
    onChange(next);
    setOpen(false);
  };
  const onPress = form.submit(({ from, to }) =>
    choose({ from: dayOf(from), to: dayOf(to) })
  );
  return (
    <>
      <Chip
        opens
        selected
        icon="calendar-outline"
        label={t(`reports.periods.${chosen ?? 'other'}`)}
        onPress={() => {
          form.reset({ from: typedDay(period.from), to: typedDay(period.to) });
          setOpen(true);
        }}
      />
      <FormSheet
        visible={open}
        title={t('reports.period')}
        form={form}
        submit={{ label: t('reports.show'), onPress }}
        onClose={() => setOpen(false)}
      >
        <Group>
          {PRESETS.map(name => (
            <GroupRow
              key={name}
              title={t(`reports.periods.${name}`)}
              onPress={() => choose(presets[name])}
            />
          ))}
        </Group>
        <DateField
          control={form.control}
          name="from"
          label={t('services.fields.fromDay')}
        />
        <DateField
          control={form.control}
          name="to"
          label={t('services.fields.toDay')}
        />
      </FormSheet>
    </>
  );
}
