import { DISTRICTS } from '@mining-permits/contract/districts';
import type { Alert } from '@mining-permits/contract/schemas/alerts';
import { type ReactElement, useMemo } from 'react';
import { MapCard } from '../../../components/organisms/Map/MapCard';
import type { MapMarker } from '../../../components/organisms/Map/types';
import { SEVERITY_TONES } from '../../../components/surveillance/alertLooks';
import type { QueueRow } from './useQueue';

/** Each marker is a view of its own, and a cheap phone can move only so many. */
const MAX_MARKERS = 60;
/** More names than this would cover each other. */
const MAX_CAPTIONS = 8;

/** One for each gate, where its most pressing alert was seen. */
function markersOf(
  rows: QueueRow[],
  counted: boolean,
  roomy: boolean
): MapMarker[] {
  const gates = new Map<string, { first: Alert; count: number }>();
  for (const { alert } of rows) {
    const gate = gates.get(alert.checkpointId);
    const first =
      gate && (gate.first.severity === 'high' || alert.severity === 'low')
        ? gate.first
        : alert;
    gates.set(alert.checkpointId, { first, count: (gate?.count ?? 0) + 1 });
  }
  return [...gates].map(([id, { first, count }]) => ({
    id,
    point: first.location,
    label: first.checkpointName,
    captioned: roomy && gates.size <= MAX_CAPTIONS,
    tone: SEVERITY_TONES[first.severity],
    icon: 'warning',
    count: counted ? count : undefined,
  }));
}

interface QueueMapProps {
  rows: QueueRow[] | undefined;
  /** The rows are every alert that matches, so a gate's count is true. */
  complete: boolean;
  district: string | null | undefined;
  located: Alert | undefined;
  size: 'compact' | 'fill';
  onGatePress: (checkpointId: string) => void;
}

export function QueueMap({
  rows,
  complete,
  district,
  located,
  size,
  onGatePress,
}: QueueMapProps): ReactElement {
  const selectedId = located?.checkpointId;
  const roomy = size === 'fill' && !!district;
  const markers = useMemo(
    () =>
      markersOf(rows ?? [], complete, roomy).filter(
        ({ id }, index) => index < MAX_MARKERS || id === selectedId
      ),
    [rows, complete, roomy, selectedId]
  );
  return (
    <MapCard
      size={size}
      markers={markers}
      home={DISTRICTS.find(({ name }) => name === district)}
      selectedId={selectedId}
      focus={located?.location}
      onMarkerPress={onGatePress}
    />
  );
}
