import { DIRECTORATE, hasRole } from '@mining-permits/contract/roles';
import type {
  Alert,
  AlertGroup,
} from '@mining-permits/contract/schemas/alerts';
import { squeeze } from '@mining-permits/contract/typing';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column, FixedScreen, PagedListView, Row } from '../../../components';
import { RoundButton } from '../../../components/atoms/RoundButton';
import { useAlertCounts } from '../../../hooks/api/useAlerts';
import { useUser } from '../../../hooks/api/useSession';
import { useDebounced } from '../../../hooks/useDebounced';
import type { ScreenProps } from '../../../navigation/params';
import { sizes, space } from '../../../theme';
import { FilterBar, type QueueView } from './FilterBar';
import { PlatesWaiting } from './PlatesWaiting';
import { QueueCard } from './QueueCard';
import { QueueMap } from './QueueMap';
import { SelectionBar } from './SelectionBar';
import { useEmptyQueue } from './useEmptyQueue';
import { useHeadline } from './useHeadline';
import { useQueue } from './useQueue';
import { useQueueScroll } from './useQueueScroll';
import { useSelection } from './useSelection';

const EVERYTHING_PENDING: QueueView = {
  state: 'unresolved',
  vehicle: '',
  byPlate: false,
};

export function AlertsScreen({
  navigation,
}: ScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const stateWide = hasRole(user, DIRECTORATE);
  const sideBySide = useWindowDimensions().width >= sizes.twoPanes;
  const [view, setView] = useState(EVERYTHING_PENDING);
  const [located, setLocated] = useState<Alert>();
  const selection = useSelection();

  const { byPlate, vehicle: typed, state, ...narrowing } = view;
  const vehicle = useDebounced(squeeze(typed) ? typed.trim() : '');
  const filters = { ...narrowing, state, vehicle };
  const queue = useQueue(filters, byPlate);
  const counts = useAlertCounts(filters).data;
  const scroll = useQueueScroll(queue.items);

  const change = (next: QueueView): void => {
    setView(next);
    setLocated(undefined);
    // What is ticked must be in view when it is resolved.
    if (selection.ids) selection.replace([]);
  };
  const filtered = [
    vehicle,
    state !== 'unresolved',
    ...Object.values(narrowing),
  ].some(Boolean);
  const empty = useEmptyQueue(
    filtered ? () => change(EVERYTHING_PENDING) : undefined
  );

  const open = useCallback(
    (alert: Alert, group?: AlertGroup) => {
      if (group) {
        setView(now => ({
          ...now,
          vehicle: group.vehicleRegNo,
          byPlate: false,
        }));
        return;
      }
      setLocated(alert);
      navigation.navigate('AlertDetail', { id: alert.id });
    },
    [navigation]
  );

  const map = (
    <QueueMap
      rows={queue.items}
      complete={!byPlate && !queue.hasMore}
      district={stateWide ? view.district : user.district}
      located={located}
      size={sideBySide ? 'fill' : 'compact'}
      onGatePress={gateId => {
        const row = queue.items?.find(
          ({ alert }) => alert.checkpointId === gateId
        );
        setLocated(row?.alert);
        if (row) scroll.toRow(row.id);
      }}
    />
  );

  return (
    <FixedScreen
      wide={sideBySide}
      title={t('common.tabs.Alerts')}
      status={useHeadline()}
      action={{
        label: t(selection.ids ? 'common.cancel' : 'alerts.select'),
        onPress: () => selection.replace(selection.ids ? undefined : []),
      }}
      footer={
        selection.ids && (
          <SelectionBar selection={selection} rows={queue.items ?? []} />
        )
      }
    >
      <Row grow gap="none" align="stretch">
        <Column grow>
          <PagedListView
            list={queue}
            empty={empty}
            listProps={scroll.listProps}
            above={
              <>
                <FilterBar
                  view={view}
                  counts={counts}
                  onChange={part => change({ ...view, ...part })}
                />
                {!sideBySide && map}
                <PlatesWaiting />
              </>
            }
            renderItem={({ alert, group, alertIds }) => (
              <QueueCard
                alert={alert}
                group={group}
                checked={
                  selection.ids && alertIds.every(id => selection.ids?.has(id))
                }
                highlighted={alert.id === located?.id}
                withDistrict={stateWide}
                onOpen={open}
                onToggle={selection.toggle}
                onLocate={sideBySide ? setLocated : undefined}
              />
            )}
          />
          {scroll.far && (
            <View style={styles.toTop}>
              <RoundButton
                icon="arrow-up"
                label={t('alerts.toTop')}
                onPress={scroll.toTop}
              />
            </View>
          )}
        </Column>
        {sideBySide && <View style={styles.mapPane}>{map}</View>}
      </Row>
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  toTop: { position: 'absolute', top: 0, alignSelf: 'center' },
  mapPane: { flex: 1, paddingVertical: space.md, paddingRight: space.lg },
});
