import type { Role } from '@mining-permits/contract/roles';
import type { Area, ScreenEntry } from './area';
import { accounts } from './areas/accounts';
import { frame } from './areas/frame';
import { market } from './areas/market';
import { permits } from './areas/permits';
import { reports } from './areas/reports';
import { services } from './areas/services';
import { stock } from './areas/stock';
import { surveillance } from './areas/surveillance';

/** In the order that their tiles and rows appear. */
const AREAS: Area[] = [
  permits,
  stock,
  surveillance,
  market,
  services,
  accounts,
  reports,
  frame,
];

export type Screens = Record<string, ScreenEntry>;

export const screensWhere = (open: (entry: ScreenEntry) => unknown): Screens =>
  Object.fromEntries(
    AREAS.flatMap(area => Object.entries(area.screens)).filter(([, entry]) =>
      open(entry)
    )
  );

type Offer = Exclude<keyof Area, 'screens'>;

/** What the areas offer a role, of one kind. */
export const offeredTo = <Kind extends Offer>(
  role: Role | null,
  kind: Kind
): NonNullable<Area[Kind]>[number][] =>
  AREAS.flatMap<NonNullable<Area[Kind]>[number]>(
    area => area[kind] ?? []
  ).filter(({ roles }) => role && roles.includes(role));
