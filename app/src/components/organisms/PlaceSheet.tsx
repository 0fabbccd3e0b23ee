import { formatPosition } from '@mining-permits/contract/coordinates';
import { DISTRICTS } from '@mining-permits/contract/districts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useUser } from '../../hooks/api/useSession';
import { currentPosition } from '../../services/position';
import { type Place, placeAt } from '../../services/towns/places';
import { Button } from '../atoms/Button';
import { Text } from '../atoms/Text';
import { Group, GroupRow } from '../molecules/Group';
import { Notice } from '../molecules/Notice';
import { SearchField } from '../molecules/SearchField';
import { MapCard } from './Map/MapCard';
import type { MapPolygon } from './Map/types';
import { PlaceMatches } from './PlaceMatches';
import { Sheet } from './Sheet';

export interface PlaceSheetProps {
  title: string;
  value?: Place | null;
  /** Drawn on the map, such as the lease that the point should lie in. */
  polygons?: MapPolygon[];
  onPick: (place: Place) => void;
  onClose: () => void;
}

/** Picks by town, typed coordinates, current position or a tap on the map. */
export function PlaceSheet({
  title,
  value,
  polygons,
  onPick,
  onClose,
}: PlaceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { district } = useUser();
  const [typed, setTyped] = useState('');
  const [place, setPlace] = useState(value);
  const [locating, setLocating] = useState(false);
  const [trouble, setTrouble] = useState<'denied' | 'unavailable'>();

  const show = (next: Place): void => {
    Keyboard.dismiss();
    setTyped('');
    setTrouble(undefined);
    setPlace(next);
  };
  const locate = async (): Promise<void> => {
    setLocating(true);
    const position = await currentPosition();
    setLocating(false);
    if (typeof position === 'string') setTrouble(position);
    else show(placeAt(position));
  };

  const searching = typed.trim() !== '';
  return (
    <Sheet
      visible
      tall
      title={title}
      onClose={onClose}
      pinned={
        <SearchField
          label={t('device.findPlace')}
          value={typed}
          onChangeText={setTyped}
        />
      }
      footer={
        !searching && (
          <Button
            label={t('device.usePlace')}
            disabled={!place}
            onPress={() => {
              onPick(place!);
              onClose();
            }}
          />
        )
      }
    >
      {searching ? (
        <PlaceMatches typed={typed} onPick={show} />
      ) : (
        <>
          <Button
            variant="secondary"
            icon="navigate-outline"
            label={t('device.myPosition')}
            busy={locating}
            onPress={() => void locate()}
          />
          {trouble && (
            <Notice tone="caution" message={t(`device.position.${trouble}`)} />
          )}
          <MapCard
            markers={
              place
                ? [
                    {
                      id: 'place',
                      point: place.point,
                      label: place.name,
                      tone: 'accent',
                    },
                  ]
                : []
            }
            polygons={polygons}
            home={DISTRICTS.find(({ name }) => name === district)}
            onPress={point => show(placeAt(point))}
          />
          {place ? (
            <Group>
              <GroupRow
                icon="location"
                title={place.name}
                subtitle={formatPosition(place.point)}
              />
            </Group>
          ) : (
            <Text variant="footnote">{t('device.tapMap')}</Text>
          )}
        </>
      )}
    </Sheet>
  );
}
