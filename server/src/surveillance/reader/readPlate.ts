import { plateKey } from '@mining-permits/contract/plates';
import { isYellow } from './appearance';
import { consensus } from './decode';
import { isUsualPlate } from './grammar';
import { Inspection, type Sighting } from './inspection';
import type { Models } from './models';
import type { Picture } from './picture';
import { isConfident, NO_READING, type Reading } from './reading';
import { contains, type Region } from './region';
import { plainReading } from './symbols';

/** In order: a quick search, one for far plates, one for near, and two for steep. */
const SEARCHES = [
  { side: 640, tilt: 0 },
  { side: 1120, tilt: 0 },
  { side: 320, tilt: 0 },
  { side: 1120, tilt: 20 },
  { side: 1120, tilt: -20 },
];
/** Bounds the time that a photo full of writing can take. */
const MAX_SEEDS = 16;
const MIN_GUESS = 0.1;
/** A plate read this well is really there, even if a character is in doubt. */
const PRESENT = 0.6;

const covers = ({ layout }: Sighting, line: Region): boolean =>
  layout.some(piece => contains(piece, line.centre));

function verdict(sightings: Sighting[]): Reading {
  const [best, ...others] = sightings
    .map(({ views }) => consensus(views))
    .sort((a, b) => b.chance - a.chance);
  if (!best || best.chance < MIN_GUESS) return NO_READING;
  const plate = plateKey(best.text);
  const doubtful =
    !isUsualPlate(best.text) ||
    others.some(
      ({ text, chance }) => chance > PRESENT && plateKey(text) !== plate
    );
  const confidence = doubtful ? best.lead / 2 : best.lead;
  return { plate, confidence: Math.round(confidence * 1000) / 1000 };
}

/** A plate seen again pools its views, so one lucky try cannot outvote the rest. */
function record(sightings: Sighting[], seen: Sighting): void {
  const same = sightings.find(earlier =>
    seen.layout.some(line => covers(earlier, line))
  );
  if (same) same.views.push(...seen.views);
  else sightings.push(seen);
}

/** Finds and reads the number plate in a photo. */
export async function readPlate(
  models: Models,
  picture: Picture
): Promise<Reading> {
  const inspection = new Inspection(models, picture);
  const sightings: Sighting[] = [];

  async function deservesLook(
    seed: Region,
    lines: Region[],
    yellow: boolean
  ): Promise<boolean> {
    const sofar = verdict(sightings);
    if (isConfident(sofar)) {
      const other = consensus(
        (await inspection.near(seed, lines))?.views ?? []
      );
      return other.chance > PRESENT && plateKey(other.text) !== sofar.plate;
    }
    const text = plainReading(await inspection.glance(seed));
    // Slogans have no digits, and a date stamp has more in a row than a plate.
    return (yellow || /\d.*\d/.test(text)) && !/\d{7}/.test(text);
  }

  for (const { side, tilt } of SEARCHES) {
    if (tilt !== 0 && verdict(sightings).plate) break;
    const lines = await inspection.lines(side, tilt);
    const examined: Sighting[] = [];
    for (const yellow of [true, false]) {
      const seeds = lines.filter(line => isYellow(picture, line) === yellow);
      for (const seed of seeds.slice(0, MAX_SEEDS)) {
        if (examined.some(seen => covers(seen, seed))) continue;
        if (!(await deservesLook(seed, lines, yellow))) continue;
        const seen = await inspection.examine(seed, lines);
        if (!seen) continue;
        examined.push(seen);
        record(sightings, seen);
      }
      const reading = verdict(sightings);
      if (reading.confidence > PRESENT) return reading;
    }
  }
  return verdict(sightings);
}
