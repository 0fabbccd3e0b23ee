import type { Language } from '@mining-permits/contract/enums';
import type { LatLng } from '@mining-permits/contract/places';
import { i18n } from '../../i18n';
import { nearestTown, townName } from './towns';

export interface Place {
  point: LatLng;
  name: string;
}

const IN_TOWN_KM = 2;

/** A point, named after the nearest town: "Atarra" or "6 km from Atarra". */
export function placeAt({ lat, lng }: LatLng): Place {
  const { town, km } = nearestTown({ lat, lng });
  const name = townName(town, i18n.language as Language);
  return {
    point: { lat, lng },
    name:
      km <= IN_TOWN_KM
        ? name
        : i18n.t('device.kmFrom', { km: Math.round(km), town: name }),
  };
}
