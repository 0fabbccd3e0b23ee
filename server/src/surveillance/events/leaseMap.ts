import { polygonsOf, type Boundary } from '@mining-permits/contract/boundary';
import { toPosition, type LatLng } from '@mining-permits/contract/places';
import { dayEnd } from '@mining-permits/contract/time';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { and, isNotNull } from 'drizzle-orm';
import Flatbush from 'flatbush';
import { prepared } from '../../db/prepared';
import type { Db } from '../../db/store';
import { installation } from '../../db/tables/core';
import { siteTerms } from '../../db/tables/sites';
import type { Facts } from '../rules/facts';
import { metresToArc } from '../rules/sphere';

export type LeaseMap = Facts['metresToLease'];

/** Leases measured exactly, of those whose boxes are nearest. */
const NEAREST = 8;

const selectVersion = prepared(db =>
  db.select({ version: installation.termsVersion }).from(installation)
);

function metresToEdge(point: LatLng, boundary: Boundary): number {
  let metres = Infinity;
  for (const ring of polygonsOf(boundary).flat()) {
    const corners = ring.map(([lng, lat]) => ({ lat: lat!, lng: lng! }));
    for (let index = 1; index < corners.length; index++) {
      metres = Math.min(
        metres,
        metresToArc(point, corners[index - 1]!, corners[index]!)
      );
    }
  }
  return metres;
}

async function loadMap(db: Db): Promise<LeaseMap> {
  const rows = await db
    .select()
    .from(siteTerms)
    .where(and(isNotNull(siteTerms.approvedAt), isNotNull(siteTerms.boundary)));
  if (rows.length === 0) return () => Infinity;
  const boxes = new Flatbush(rows.length);
  const leases = rows.map(
    ({ box, boundary, approvedAt, supersededAt, validTo }) => {
      boxes.add(box!.west, box!.south, box!.east, box!.north);
      return {
        boundary: boundary!,
        from: +approvedAt!,
        until: Math.min(+dayEnd(validTo), +(supersededAt ?? Infinity)),
      };
    }
  );
  boxes.finish();

  return (point, at) => {
    const [x, y] = toPosition(point);
    const inForce = (index: number): boolean =>
      leases[index]!.from <= at && at < leases[index]!.until;
    const inside = boxes
      .search(x, y, x, y, inForce)
      .some(index => booleanPointInPolygon([x, y], leases[index]!.boundary));
    return inside
      ? 0
      : Math.min(
          ...boxes
            .neighbors(x, y, NEAREST, Infinity, inForce)
            .map(index => metresToEdge(point, leases[index]!.boundary))
        );
  };
}

/** Every version of every lease, in memory, and reloaded when any is approved. */
export function leaseMaps(): (db: Db) => Promise<LeaseMap> {
  let cached: { version: number; map: LeaseMap } | undefined;
  return async db => {
    const { version } = (await selectVersion(db))[0]!;
    if (cached?.version === version) return cached.map;
    const map = await loadMap(db);
    cached = { version, map };
    return map;
  };
}
