import { polygonsOf } from '@mining-permits/contract/boundary';
import { nearestDistrict } from '@mining-permits/contract/places';
import { formatNumber } from '@mining-permits/contract/quantities';
import type { BoundaryReading } from '@mining-permits/contract/schemas/sites';
import { type ReactElement, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../../api/errors';
import {
  Button,
  Column,
  Field,
  FormSheet,
  Notice,
  Row,
  TextField,
} from '../../../components';
import { MapCard } from '../../../components/organisms/Map/MapCard';
import { useBoundaryReader } from '../../../hooks/api/useSites';
import { useAppForm } from '../../../hooks/useAppForm';
import { useLabels } from '../../../hooks/useLabels';
import { chooseDocument } from '../../../services/files/pickers';
import type { Details } from './details';

const EXAMPLE = 'A  25.4712  80.3305\nB  25°28′20″N  80°19′55″E';

interface PillarSheetProps {
  visible: boolean;
  onRead: (reading: BoundaryReading) => void;
  onClose: () => void;
}

/** Stays mounted, so that one wrong pillar can be mended without retyping. */
function PillarSheet({ onRead, ...sheet }: PillarSheetProps): ReactElement {
  const { t } = useTranslation();
  const reader = useBoundaryReader();
  const form = useAppForm({
    defaults: { text: '' },
    serverFields: { boundary: 'text' },
    draft: 'pillars',
  });
  const onPress = form.submit(async ({ text }) => {
    onRead(await reader.mutateAsync(text));
    sheet.onClose();
  });
  return (
    <FormSheet
      {...sheet}
      title={t('sites.boundary.pillars')}
      message={t('sites.boundary.pillarsHelp')}
      form={form}
      submit={{ label: t('sites.boundary.show'), onPress }}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('sites.boundary.pillarsLabel')}
        placeholder={EXAMPLE}
        autoCorrect={false}
        multiline
        numberOfLines={8}
      />
    </FormSheet>
  );
}

/** The district is named, since a mistyped degree still draws a neat shape. */
function Preview({ boundary, areaHa }: BoundaryReading): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const [lng = 0, lat = 0] = polygonsOf(boundary)[0]?.[0]?.[0] ?? [];
  return (
    <>
      <MapCard
        key={`${areaHa} ${lat} ${lng}`}
        size="compact"
        polygons={[{ boundary, tone: 'accent' }]}
      />
      <Notice
        tone="good"
        message={t('sites.boundary.measured', {
          area: t('sites.hectares', { value: formatNumber(areaHa) }),
          district: labels.district(nearestDistrict({ lat, lng }).name),
        })}
      />
    </>
  );
}

export function BoundaryField({
  control,
}: {
  control: Control<Details>;
}): ReactElement {
  const { t } = useTranslation();
  const reader = useBoundaryReader();
  const [typing, setTyping] = useState(false);
  const [fault, setFault] = useState<string>();
  return (
    <Field<Details, BoundaryReading | null>
      control={control}
      name="boundary"
      label={t('sites.boundary.label')}
      hint={t('sites.boundary.hint')}
      notReady={reader.isPending && t('sites.boundary.reading')}
    >
      {({ value, onChange }) => {
        const take = (reading: BoundaryReading): void => {
          setFault(undefined);
          onChange(reading);
        };
        const pickFile = (): void =>
          void chooseDocument()
            .then(async file => file && take(await reader.mutateAsync(file)))
            .catch((error: unknown) => setFault(messageOf(error)));
        return (
          <Column gap="sm">
            {value && <Preview {...value} />}
            {!!fault && <Notice tone="danger" message={fault} />}
            <Row>
              <Button
                grow
                variant="secondary"
                icon="map-outline"
                label={t('sites.boundary.file')}
                busy={reader.isPending}
                onPress={pickFile}
              />
              <Button
                grow
                variant="secondary"
                icon="list-outline"
                label={t('sites.boundary.pillars')}
                onPress={() => setTyping(true)}
              />
            </Row>
            <PillarSheet
              visible={typing}
              onRead={take}
              onClose={() => setTyping(false)}
            />
          </Column>
        );
      }}
    </Field>
  );
}
