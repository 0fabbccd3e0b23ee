import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  ListScreen,
  RecordCard,
  SummaryCard,
} from '../../../components';
import { DistrictChip } from '../../../components/surveillance/DistrictChip';
import { useGates } from '../../../hooks/api/useGates';
import type { ScreenProps } from '../../../navigation/params';
import { MARK_TONES, markOf, useGateWords } from './useGateWords';

const SUMMED = ['working', 'silent', 'wrongClock'] as const;

export function GatesScreen({
  navigation,
}: ScreenProps<'Gates'>): ReactElement {
  const { t } = useTranslation();
  const wordsOf = useGateWords();
  const [district, setDistrict] = useState<string>();
  const [retired, setRetired] = useState(false);
  const list = useGates({ district, retired });
  const add = (): void => navigation.navigate('NewGate');
  const marks = list.hasMore || retired ? [] : (list.items?.map(markOf) ?? []);

  return (
    <ListScreen
      title={t('gates.title')}
      action={{ label: t('common.add'), icon: 'add', onPress: add }}
      list={list}
      above={
        <>
          {marks.length > 0 && (
            <SummaryCard
              label={t('gates.summary')}
              figures={SUMMED.map(mark => {
                const count = marks.filter(each => each === mark).length;
                return {
                  value: String(count),
                  label: t(`gates.marks.${mark}`),
                  tone: count > 0 ? MARK_TONES[mark] : 'neutral',
                };
              })}
            />
          )}
          <ChipRow>
            <DistrictChip value={district} onChange={setDistrict} />
            <Chip
              label={t('gates.showRetired')}
              selected={retired}
              onPress={() => setRetired(!retired)}
            />
          </ChipRow>
        </>
      }
      empty={{
        icon: 'videocam-outline',
        message: t(retired ? 'gates.noneRetired' : 'gates.empty'),
        action: retired ? undefined : { label: t('gates.add'), onPress: add },
      }}
      renderItem={gate => (
        <RecordCard
          {...wordsOf(gate)}
          onPress={() => navigation.navigate('Gate', { id: gate.id })}
        />
      )}
    />
  );
}
