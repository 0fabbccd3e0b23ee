import type { Position } from '@mining-permits/contract/boundary';
import { kmBetween } from '@mining-permits/contract/places';
import { Refusal } from '../../refusal';
import { checkPointCount } from './check';

/** All that a file draws, of which the boundary is one part. */
export interface Drawing {
  polygons: Position[][][];
  lines: Position[][];
  points: Position[];
}

/** Line ends drawn by hand miss each other by about this much. */
const MEETING_KM = 0.005;
/** Joining lines compares each with all the others. */
const MAX_JOINED_LINES = 300;

const meet = (one: Position, other: Position): boolean =>
  kmBetween(
    { lng: one[0]!, lat: one[1]! },
    { lng: other[0]!, lat: other[1]! }
  ) <= MEETING_KM;

const isLoop = (line: Position[]): boolean =>
  line.length > 3 && meet(line[0]!, line.at(-1)!);

/** Lines that continue one another, as when each side is drawn alone. */
function joined(lines: Position[][]): Position[][] {
  const loose = [...lines];
  const chains: Position[][] = [];
  for (let chain = loose.shift(); chain; chain = loose.shift()) {
    // From one end until nothing continues it, then from the other.
    for (let end = 0; end < 2; end++) {
      while (!isLoop(chain)) {
        const tip: Position = chain.at(-1)!;
        const index = loose.findIndex(
          line => meet(tip, line[0]!) || meet(tip, line.at(-1)!)
        );
        if (index < 0) break;
        const next = loose.splice(index, 1)[0]!;
        chain = [
          ...chain,
          ...(meet(tip, next[0]!) ? next : next.toReversed()).slice(1),
        ];
      }
      chain = chain.toReversed();
    }
    chains.push(chain);
  }
  return chains;
}

/**
 * The land that a drawing means. Applicants draw it as a polygon, as a line
 * that comes back to its start, or as bare pillars, and leave other marks
 * beside it; so the first of those that the file has is taken.
 */
export function landIn({ polygons, lines, points }: Drawing): Position[][][] {
  if (polygons.length) return polygons;
  checkPointCount(lines.reduce((sum, line) => sum + line.length - 1, 0));
  const drawn = lines.filter(line => line.length > 1);
  const chains =
    drawn.some(isLoop) || drawn.length > MAX_JOINED_LINES
      ? drawn
      : joined(drawn);
  const loops = chains.filter(isLoop);
  // The last point gives way to the first, or an overshoot would be a kink.
  if (loops.length) return loops.map(loop => [loop.slice(0, -1)]);
  const open = chains.filter(line => line.length > 2);
  if (open.length === 1) return [open];
  if (points.length > 2) return [[points]];
  throw new Refusal('boundary_missing', { field: 'boundary' });
}
