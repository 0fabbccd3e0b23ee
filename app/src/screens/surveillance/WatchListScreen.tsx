import {
  ALERT_KINDS,
  WATCH_SUBJECTS,
  type WatchSubject,
} from '@mining-permits/contract/enums';
import { formatPlate } from '@mining-permits/contract/plates';
import type { WatchEntry } from '@mining-permits/contract/schemas/watchList';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  Column,
  Group,
  GroupRow,
  Icon,
  ListScreen,
  Text,
} from '../../components';
import { DistrictChip } from '../../components/surveillance/DistrictChip';
import { useWatchList } from '../../hooks/api/useAlerts';
import { useLabels } from '../../hooks/useLabels';
import { useAppNavigation } from '../../navigation/params';

function Reason({
  message,
  count,
  evidence,
}: WatchEntry['reasons'][number]): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const navigation = useAppNavigation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <GroupRow
        title={message}
        subtitle={
          open && count > evidence.length
            ? t('watchList.latest', { shown: evidence.length, total: count })
            : null
        }
        after={<Icon name={open ? 'chevron-up' : 'chevron-down'} size="sm" />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Column pad="sm">
          <Group>
            {evidence.map(({ type, id, at, label }) => {
              const kind = ALERT_KINDS.find(each => each === label);
              return (
                <GroupRow
                  key={id}
                  icon={type === 'alert' ? 'alert-circle' : 'document-text'}
                  tone="neutral"
                  title={kind ? t(`alerts.kinds.${kind}`) : label}
                  subtitle={labels.moment(at)}
                  onPress={() =>
                    navigation.navigate(
                      type === 'alert' ? 'AlertDetail' : 'PermitDetail',
                      { id }
                    )
                  }
                />
              );
            })}
          </Group>
        </Column>
      )}
    </>
  );
}

export function WatchListScreen(): ReactElement {
  const { t } = useTranslation();
  const [subject, setSubject] = useState<WatchSubject>();
  const [district, setDistrict] = useState<string>();
  return (
    <ListScreen
      title={t('watchList.title')}
      list={useWatchList({ subject, district })}
      keyOf={entry => entry.key}
      above={
        <>
          <Text variant="footnote">{t('watchList.help')}</Text>
          <ChipRow>
            {WATCH_SUBJECTS.map(each => (
              <Chip
                key={each}
                label={t(`watchList.subjects.${each}`)}
                selected={subject === each}
                onPress={() => setSubject(subject === each ? undefined : each)}
              />
            ))}
            <DistrictChip value={district} onChange={setDistrict} />
          </ChipRow>
        </>
      }
      empty={{ icon: 'eye-outline', message: t('watchList.empty') }}
      renderItem={entry => (
        <Group>
          <GroupRow
            icon={entry.subject === 'vehicle' ? 'bus' : 'person'}
            title={
              entry.subject === 'vehicle' ? formatPlate(entry.key) : entry.name
            }
            status={{
              label: t('watchList.score', { score: entry.score }),
              tone: 'caution',
            }}
          />
          {entry.reasons.map(reason => (
            <Reason key={reason.kind} {...reason} />
          ))}
        </Group>
      )}
    />
  );
}
