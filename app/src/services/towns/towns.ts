import { DISTRICTS } from '@mining-permits/contract/districts';
import type { Language } from '@mining-permits/contract/enums';
import {
  kmBetween,
  nearestDistrict,
  type LatLng,
} from '@mining-permits/contract/places';
import rows from './townTable';

export interface Town extends LatLng {
  name: string;
  hi: string;
  /** The nearest headquarters, which tells towns of one name apart. */
  near?: Town;
}

/** A town this close to a headquarters of the same name is that place. */
const SAME_PLACE_KM = 15;
const MAX_MATCHES = 8;

/** Drops what spellings vary in: case, spaces, accents, nukta and nasal. */
const fold = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/\u0901/g, '\u0902')
    .replace(/\u093c|[^a-z\p{Script=Devanagari}]/gu, '');

let towns: Town[] | undefined;

/** Headquarters first, then the other towns by size. */
export function allTowns(): Town[] {
  towns ??= [
    ...DISTRICTS,
    ...rows
      .map(([name, hi, lng, lat]) => ({
        name,
        hi,
        lat,
        lng,
        near: nearestDistrict({ lat, lng }),
      }))
      .filter(
        town =>
          !fold(town.near.name).startsWith(fold(town.name)) ||
          kmBetween(town, town.near) > SAME_PLACE_KM
      ),
  ];
  return towns;
}

export const townName = (town: Town, language: Language): string =>
  language === 'hi' ? town.hi : town.name;

const spellings = (town?: Town): string[] =>
  town ? [fold(town.name), fold(town.hi)] : [];

/** Names that start with the text, then hold it, then towns near those. */
export function searchTowns(typed: string): Town[] {
  const text = fold(typed);
  if (!text) return [];
  const starts = (name: string): boolean => name.startsWith(text);
  const matches = [
    (town: Town) => spellings(town).some(starts),
    (town: Town) => spellings(town).some(name => name.includes(text)),
    (town: Town) => spellings(town.near).some(starts),
  ].flatMap(test => allTowns().filter(test));
  return [...new Set(matches)].slice(0, MAX_MATCHES);
}

export const nearestTown = (point: LatLng): { town: Town; km: number } =>
  allTowns()
    .map(town => ({ town, km: kmBetween(point, town) }))
    .reduce((best, next) => (next.km < best.km ? next : best));
