import {
  formatPosition,
  inIndia,
  looksSwapped,
  parsePosition,
} from '@mining-permits/contract/coordinates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLabels } from '../../hooks/useLabels';
import { type Place, placeAt } from '../../services/towns/places';
import { searchTowns, townName } from '../../services/towns/towns';
import { Group, GroupRow } from '../molecules/Group';
import { Notice } from '../molecules/Notice';

/** The towns, or the position, that the typed text means. */
export function PlaceMatches({
  typed,
  onPick,
}: {
  typed: string;
  onPick: (place: Place) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { language } = useLabels();
  const position = parsePosition(typed);
  if (position && !inIndia(position)) {
    const fault = looksSwapped(position) ? 'swapped' : 'outsideIndia';
    return <Notice tone="caution" message={t(`device.${fault}`)} />;
  }
  if (position) {
    const place = placeAt(position);
    return (
      <Group>
        <GroupRow
          icon="locate"
          title={formatPosition(position)}
          subtitle={place.name}
          onPress={() => onPick(place)}
        />
      </Group>
    );
  }

  const towns = searchTowns(typed);
  if (towns.length === 0) {
    return <Notice tone="neutral" message={t('device.noTown')} />;
  }
  return (
    <Group footnote={t('device.townCredit')}>
      {towns.map(town => {
        const { lat, lng, near } = town;
        const name = townName(town, language);
        return (
          <GroupRow
            key={`${lat},${lng}`}
            icon={near ? 'location' : 'business'}
            title={name}
            subtitle={
              near
                ? t('device.near', { town: townName(near, language) })
                : t('device.headquarters')
            }
            onPress={() => onPick({ name, point: { lat, lng } })}
          />
        );
      })}
    </Group>
  );
}
