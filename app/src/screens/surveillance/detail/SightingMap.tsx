import type { LatLng } from '@mining-permits/contract/places';
import type { AlertDetail } from '@mining-permits/contract/schemas/alertDetail';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MapCard } from '../../../components/organisms/Map/MapCard';
import type { MapMarker } from '../../../components/organisms/Map/types';
import { SEVERITY_TONES } from '../../../components/surveillance/alertLooks';

type Sketch = Omit<MapMarker, 'point'> & { point: LatLng | null | undefined };

/** The sighting, with the route, the lease or the other sighting. */
export function SightingMap({ alert }: { alert: AlertDetail }): ReactElement {
  const { t } = useTranslation();
  const { kind, event, permit, boundary, otherSighting } = alert;
  const tone = SEVERITY_TONES[alert.severity];
  const aboutLoading = kind === 'outside_lease';
  // At the scale of the route, or of the way to the gate, a lease is a speck.
  const route = aboutLoading || otherSighting ? null : permit;
  const [selectedId, select] = useState(aboutLoading ? 'loading' : 'seen');

  const sketches: Sketch[] = [
    {
      id: 'loading',
      point: aboutLoading
        ? (event.loadingPoint ?? permit?.loadingPoint)
        : route?.loadingPoint,
      label: t('alertDetail.loadingPoint'),
      tone: aboutLoading ? tone : 'good',
      icon: 'layers',
    },
    {
      id: 'destination',
      point: route?.destPoint,
      label: route?.destination ?? '',
      tone: 'info',
      icon: 'flag',
    },
    {
      id: 'other',
      point: otherSighting,
      label: t('alertDetail.otherSighting'),
      tone,
      icon: 'copy',
    },
    {
      id: 'seen',
      point: aboutLoading ? null : alert.location,
      label: alert.checkpointName,
      tone,
      icon: 'videocam',
    },
  ];
  const ends = route
    ? [route.loadingPoint, route.destPoint]
    : otherSighting && [otherSighting, alert.location];
  return (
    <MapCard
      markers={sketches.filter((marker): marker is MapMarker => !!marker.point)}
      lines={ends ? [{ points: ends, tone: route ? 'accent' : 'neutral' }] : []}
      polygons={boundary && !otherSighting ? [{ boundary, tone: 'good' }] : []}
      selectedId={selectedId}
      onMarkerPress={select}
    />
  );
}
