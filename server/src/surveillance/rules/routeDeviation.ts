import type { Rule } from './facts';
import { metresToArc } from './sphere';

const CORRIDOR_KM = 10;

export const routeDeviation: Rule = ({ live, point }) => {
  if (!live) return null;
  const km = metresToArc(point, live.loadingPoint, live.destPoint) / 1000;
  if (km <= CORRIDOR_KM) return null;
  return {
    says: 'evidence.route',
    // Up, so that the figure shown is never the limit itself.
    measured: Math.ceil(km * 10) / 10,
    limit: CORRIDOR_KM,
  };
};
