import { formatPlate } from '@mining-permits/contract/plates';
import type { CheckpointEvent } from '@mining-permits/contract/schemas/events';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Card,
  Chip,
  ChipRow,
  ConfirmDialog,
  joinFacts,
  ListScreen,
  Notice,
  Row,
  Text,
} from '../../components';
import { DistrictChip } from '../../components/surveillance/DistrictChip';
import {
  useEventDismissal,
  useEventsNeedingPlate,
  usePlateCorrection,
} from '../../hooks/api/useEvents';
import { useAppForm } from '../../hooks/useAppForm';
import { useLabels } from '../../hooks/useLabels';
import { PhotoAndPlate } from './PhotoAndPlate';
import { useEventWords } from './useEventWords';

function UnreadPhoto({ event }: { event: CheckpointEvent }): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const words = useEventWords();
  const correction = usePlateCorrection();
  const dismissal = useEventDismissal();
  const [dismissing, setDismissing] = useState(false);
  // Left blank: a guess that was filled in already would be saved unread.
  const form = useAppForm({ defaults: { vehicleRegNo: '' } });
  const guess = event.reading?.plate && formatPlate(event.reading.plate);
  const save = form.submit(async values =>
    words.announceJudged(
      await correction.mutateAsync({ id: event.id, ...values })
    )
  );
  return (
    <Card pad="md">
      <Text variant="footnote">
        {joinFacts([
          event.checkpointName,
          labels.moment(event.capturedAt),
          words.load(event),
        ])}
      </Text>
      <PhotoAndPlate
        photoUrl={event.photoUrl}
        control={form.control}
        onSubmitEditing={save}
      />
      {!!guess && (
        <Row>
          <Chip
            icon="sparkles"
            label={t('gates.needsPlate.guess', { plate: guess })}
            onPress={() => form.setValue('vehicleRegNo', guess)}
          />
        </Row>
      )}
      {!!form.failure && <Notice tone="danger" message={form.failure} />}
      <ActionBar
        actions={[
          { label: t('common.save'), busy: form.busy, onPress: save },
          {
            label: t('gates.needsPlate.dismiss'),
            onPress: () => setDismissing(true),
          },
        ]}
      />
      <ConfirmDialog
        visible={dismissing}
        title={t('gates.needsPlate.dismiss')}
        message={t('gates.needsPlate.dismissHelp')}
        confirmLabel={t('alerts.banner.dismiss')}
        onConfirm={() => dismissal.mutateAsync(event.id)}
        onClose={() => setDismissing(false)}
      />
    </Card>
  );
}

export function NeedsPlateScreen(): ReactElement {
  const { t } = useTranslation();
  const [district, setDistrict] = useState<string>();
  return (
    <ListScreen
      title={t('gates.needsPlate.title')}
      list={useEventsNeedingPlate(district)}
      above={
        <>
          <Text variant="footnote">{t('gates.needsPlate.help')}</Text>
          <ChipRow>
            <DistrictChip value={district} onChange={setDistrict} />
          </ChipRow>
        </>
      }
      empty={{
        icon: 'checkmark-done-outline',
        message: t('gates.needsPlate.empty'),
      }}
      renderItem={event => <UnreadPhoto event={event} />}
    />
  );
}
