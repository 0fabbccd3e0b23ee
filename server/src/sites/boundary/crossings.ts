import type { LatLng } from '@mining-permits/contract/places';
import type { Path64 } from 'clipper2-ts';
import { toLatLng } from './geometry';

// Clipping sweeps the same pairs of edges, so these bound its time too. A
// smooth ring of 10,000 points makes about 30,000 comparisons.
const MAX_COMPARISONS = 1_000_000;
const MAX_CROSSINGS = 2000;

type Corner = Path64[number];

interface Edge {
  ring: number;
  low: Corner;
  high: Corner;
}

export interface Crossings {
  /** Where a ring crosses itself. */
  kink?: LatLng;
  /** Clipping these rings would hold the server up. */
  tooIntricate?: boolean;
}

const side = ({ low, high }: Edge, { x, y }: Corner): number =>
  (high.x - low.x) * (y - low.y) - (high.y - low.y) * (x - low.x);

/** Edges that only touch do not cross. */
function crossing(one: Edge, other: Edge): Corner | null {
  const [from, to] = [side(one, other.low), side(one, other.high)];
  if (from * to >= 0 || side(other, one.low) * side(other, one.high) >= 0)
    return null;
  const share = from / (from - to);
  return {
    x: other.low.x + share * (other.high.x - other.low.x),
    y: other.low.y + share * (other.high.y - other.low.y),
  };
}

/** Sweeps closed rings from south to north, comparing edges that lie abreast. */
export function findCrossings(rings: Path64[]): Crossings {
  const edges = rings
    .flatMap((path, ring) =>
      path.slice(1).map((to, index): Edge => {
        const from = path[index]!;
        return from.y < to.y
          ? { ring, low: from, high: to }
          : { ring, low: to, high: from };
      })
    )
    .sort((one, other) => one.low.y - other.low.y);
  let comparisons = 0;
  let crossings = 0;
  for (const [index, edge] of edges.entries()) {
    for (let next = index + 1; next < edges.length; next++) {
      const other = edges[next]!;
      if (other.low.y >= edge.high.y) break;
      const point = crossing(edge, other);
      if (point && other.ring === edge.ring) return { kink: toLatLng(point) };
      if (
        ++comparisons > MAX_COMPARISONS ||
        (point && ++crossings > MAX_CROSSINGS)
      ) {
        return { tooIntricate: true };
      }
    }
  }
  return {};
}
