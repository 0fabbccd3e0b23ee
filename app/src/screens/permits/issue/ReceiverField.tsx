import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../../api/errors';
import {
  Chip,
  ChipRow,
  Field,
  Group,
  GroupRow,
  joinFacts,
  Notice,
  PickerButton,
  SearchField,
  Sheet,
  Text,
} from '../../../components';
import {
  useReceiverMatches,
  useSuggestions,
} from '../../../hooks/api/useIssueHelp';
import { useLabels } from '../../../hooks/useLabels';
import type { IssueValues, Named } from './issueValues';
import type { IssueForm } from './useIssueForm';

interface ReceiverSheetProps {
  onPick: (receiver: Named | null) => void;
  onClose: () => void;
}

function ReceiverSheet({ onPick, onClose }: ReceiverSheetProps): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const [typed, setTyped] = useState('');
  const { items, settled, error } = useReceiverMatches(typed);
  const pick = (receiver: Named | null): void => {
    onPick(receiver);
    onClose();
  };
  return (
    <Sheet
      visible
      tall
      title={t('permits.receiver')}
      onClose={onClose}
      pinned={
        <SearchField
          label={t('issue.findReceiver')}
          value={typed}
          onChangeText={setTyped}
          autoFocus
        />
      }
    >
      {error && <Notice tone="danger" message={messageOf(error)} />}
      {settled && items?.length === 0 && (
        <Text variant="callout">{t('common.noMatches')}</Text>
      )}
      <Group footnote={t('issue.receiverHint')}>
        {items?.map(({ id, name, role, district, mobileEnd }) => (
          <GroupRow
            key={id}
            title={name}
            subtitle={joinFacts([
              labels.role(role),
              labels.district(district),
              `…${mobileEnd}`,
            ])}
            onPress={() => pick({ id, name })}
          />
        ))}
        <GroupRow title={t('issue.noReceiver')} onPress={() => pick(null)} />
      </Group>
    </Sheet>
  );
}

export function ReceiverField({ form }: IssueForm): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const recent = useSuggestions().data?.receivers ?? [];
  const label = t('permits.receiver');
  return (
    <Field<IssueValues, Named | null>
      control={form.control}
      name="receiver"
      label={label}
      optional
    >
      {({ value, onChange, invalid, ref }) => (
        <>
          <PickerButton
            ref={ref}
            icon="person-outline"
            label={label}
            value={value?.name}
            invalid={invalid}
            onPress={() => setOpen(true)}
          />
          {recent.length > 0 && (
            <ChipRow>
              {recent.map(receiver => (
                <Chip
                  key={receiver.id}
                  icon="time-outline"
                  label={receiver.name ?? ''}
                  onPress={() => onChange(receiver)}
                />
              ))}
            </ChipRow>
          )}
          {open && (
            <ReceiverSheet onPick={onChange} onClose={() => setOpen(false)} />
          )}
        </>
      )}
    </Field>
  );
}
