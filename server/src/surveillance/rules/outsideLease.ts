import { kmBetween } from '@mining-permits/contract/places';
import type { Rule } from './facts';

const LEASE_MARGIN_M = 25;
const STOCKYARD_RADIUS_M = 500;

export const outsideLease: Rule = facts => {
  const { live } = facts;
  const point = facts.loadingPoint ?? live?.loadingPoint;
  if (!point) return null;
  const yardMetres = live?.stockyard
    ? kmBetween(point, live.stockyard) * 1000
    : Infinity;
  if (yardMetres <= STOCKYARD_RADIUS_M) return null;
  const leaseMetres = facts.metresToLease(point, live?.issuedAt ?? facts.at);
  if (leaseMetres <= LEASE_MARGIN_M) return null;

  if (yardMetres < Infinity) {
    return {
      says: 'evidence.outside_yard',
      measured: Math.ceil(yardMetres),
      limit: STOCKYARD_RADIUS_M,
    };
  }
  return leaseMetres < Infinity
    ? {
        says: 'evidence.outside_lease',
        measured: Math.ceil(leaseMetres),
        limit: LEASE_MARGIN_M,
      }
    : { says: 'evidence.no_lease', measured: 0, limit: LEASE_MARGIN_M };
};
