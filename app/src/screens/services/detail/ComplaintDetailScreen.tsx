import type { ComplaintAction } from '@mining-permits/contract/eservices';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DetailScreen,
  DistrictField,
  FormSheet,
  ReasonDialog,
  Text,
  TextField,
} from '../../../components';
import { useFiling, useMoveFiling } from '../../../hooks/api/useFilings';
import { useAppForm } from '../../../hooks/useAppForm';
import { useLabels } from '../../../hooks/useLabels';
import type { ScreenProps } from '../../../navigation/params';
import { showToast } from '../../../services/toast';
import { placeAt } from '../../../services/towns/places';
import { FilingBody, Whereabouts } from './parts';

export function ComplaintDetailScreen({
  route,
  navigation,
}: ScreenProps<'ComplaintDetail'>): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const query = useFiling('complaints', route.params.id);
  const move = useMoveFiling('complaints', route.params.id);
  const [asking, setAsking] = useState<ComplaintAction>();
  const form = useAppForm({
    defaults: { district: null as string | null, note: '' },
  });
  const sheet = (action: ComplaintAction) => ({
    visible: asking === action,
    title: t(`services.actions.${action}`),
    message: t('services.senderReads'),
    onClose: () => setAsking(undefined),
  });

  const transfer = form.submit(async ({ district, note }) => {
    const moved = await move.mutateAsync({
      action: 'transfer',
      district: district!,
      note: note.trim(),
    });
    setAsking(undefined);
    showToast(
      t('services.transferred', { district: labels.district(moved.district) })
    );
    // A district officer can no longer open it.
    navigation.popTo('Complaints');
  });

  return (
    <DetailScreen
      title={t('services.complaint')}
      query={query}
      actions={({ actions }) =>
        actions.map(action => ({
          label: t(`services.actions.${action}`),
          onPress: () => setAsking(action),
        }))
      }
    >
      {complaint => (
        <FilingBody
          filing={complaint}
          title={placeAt(complaint.location).name}
          files={complaint.photos}
          lead={<Text selectable>{complaint.text}</Text>}
        >
          <Whereabouts point={complaint.location} />
          {(['act', 'close'] as const).map(action => (
            <ReasonDialog
              key={action}
              {...sheet(action)}
              fieldLabel={t('services.note')}
              optional={action === 'act'}
              confirmLabel={t(`services.actions.${action}`)}
              onConfirm={note => move.mutateAsync({ action, note })}
            />
          ))}
          <FormSheet
            {...sheet('transfer')}
            form={form}
            submit={{
              label: t('services.actions.transfer'),
              onPress: transfer,
            }}
          >
            <DistrictField control={form.control} name="district" />
            <TextField
              control={form.control}
              name="note"
              label={t('services.note')}
              optional
              multiline
            />
          </FormSheet>
        </FilingBody>
      )}
    </DetailScreen>
  );
}
