import {
  ALERT_KINDS,
  ALERT_STATES,
  SEVERITIES,
} from '@mining-permits/contract/enums';
import { DEFAULT_PAGE_SIZE, MAX_COUNT } from '@mining-permits/contract/limits';
import type {
  Alert,
  AlertCounts,
  AlertFilters,
  AlertGroup,
  AlertQuery,
} from '@mining-permits/contract/schemas/alerts';
import type { Page } from '@mining-permits/contract/schemas/common';
import { Refusal } from '../../refusal';
import type { Context } from '../../services';
import { alertsById, presentAlert } from './present';
import {
  cellCounts,
  kindsOf,
  queuePlaces,
  statesOf,
  type Cell,
  type Place,
} from './queue';

const presentAll = async (
  { db, language }: Context,
  places: Place[]
): Promise<Alert[]> =>
  (
    await alertsById(
      db,
      places.map(({ id }) => id)
    )
  ).map(view => presentAlert(view, language));

export async function listAlerts(
  context: Context,
  query: AlertQuery
): Promise<Page<Alert>> {
  const { limit = DEFAULT_PAGE_SIZE, cursor } = query;
  const places = await queuePlaces(context, query, limit + 1, cursor);
  return {
    items: await presentAll(context, places.slice(0, limit)),
    nextCursor: places.length > limit ? places[limit - 1]!.cursor : null,
  };
}

/** The head of the queue by plate, the largest group first. */
export async function groupAlerts(
  context: Context,
  query: AlertQuery
): Promise<Page<AlertGroup>> {
  const { limit = DEFAULT_PAGE_SIZE, cursor = '0' } = query;
  if (!/^\d{1,4}$/.test(cursor)) throw new Refusal('bad_cursor');
  const byPlate = new Map<string, Place[]>();
  for (const place of await queuePlaces(context, query, MAX_COUNT)) {
    if (!byPlate.has(place.regNo)) byPlate.set(place.regNo, []);
    byPlate.get(place.regNo)!.push(place);
  }
  const end = Number(cursor) + limit;
  const groups = [...byPlate.values()]
    .sort((a, b) => b.length - a.length)
    .slice(Number(cursor), end);
  const firsts = await presentAll(
    context,
    groups.map(places => places[0]!)
  );
  return {
    items: groups.map((places, index) => ({
      vehicleRegNo: places[0]!.regNo,
      count: places.length,
      kinds: [...new Set(places.map(({ kind }) => kind))],
      alertIds: places.map(({ id }) => id),
      first: firsts[index]!,
    })),
    nextCursor: end < byPlate.size ? String(end) : null,
  };
}

function total(cells: Cell[], filters: AlertFilters): number {
  const [states, kinds] = [statesOf(filters), kindsOf(filters)];
  const matching = cells.filter(
    ({ state, kind }) => states.includes(state) && kinds.includes(kind)
  );
  return Math.min(
    MAX_COUNT,
    matching.reduce((sum, { count }) => sum + count, 0)
  );
}

export async function countAlerts(
  context: Context,
  filters: AlertFilters
): Promise<AlertCounts> {
  const cells = await cellCounts(context, filters, ALERT_STATES);
  const ifChosen = <Value extends string>(
    filter: keyof AlertFilters,
    values: readonly Value[]
  ): Record<Value, number> =>
    Object.fromEntries(
      values.map(value => [
        value,
        total(cells, { ...filters, [filter]: value }),
      ])
    ) as Record<Value, number>;
  return {
    total: total(cells, filters),
    severity: ifChosen('severity', SEVERITIES),
    kind: ifChosen('kind', ALERT_KINDS),
    state: ifChosen('state', ALERT_STATES),
  };
}

export async function countOpenAlerts(
  context: Context
): Promise<Record<string, number>> {
  const cells = await cellCounts(context, {}, ['open']);
  return {
    openAlerts: total(cells, {}),
    highAlerts: total(cells, { severity: 'high' }),
  };
}
