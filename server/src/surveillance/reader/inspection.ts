import { isYellow, upright } from './appearance';
import { consensus, decodePlate, type Chances } from './decode';
import { layoutsOf, linesOf, type Layout } from './layouts';
import type { Models } from './models';
import { wholeOf, type Picture } from './picture';
import {
  aspectOf,
  contains,
  heightOf,
  resized,
  turned,
  type Region,
} from './region';
import { AS_FOUND, SECOND_LOOKS, stripOf } from './strips';
import type { Frame } from './symbols';

/** A place that may hold a plate, and what each view of it read. */
export interface Sighting {
  layout: Layout;
  views: Chances[];
}

/** Pixels a line is enlarged to, to find its edges and its neighbours. */
const CLOSE_LINE_HEIGHT = 40;
const MAX_ZOOM = 2;
const BEYOND_DOUBT = 0.95;
const MIN_FIT = 0.05;
/** Breaks a tie for the longer layout, so that no lone letter is left out. */
const LENGTH_BONUS = 0.02;

const fitOf = ({ layout, views: [view] }: Sighting): number =>
  [...view!.values()].reduce((sum, chance) => sum + chance, 0) *
  (1 + LENGTH_BONUS * layout.reduce((sum, line) => sum + aspectOf(line), 0));

/** The models at work on one picture. */
export class Inspection {
  private readonly read = new Map<Region, Frame[]>();

  constructor(
    private readonly models: Models,
    private readonly picture: Picture
  ) {}

  /** The lines found with the picture `side` pixels long, tilted by degrees. */
  async lines(side: number, tilt: number): Promise<Region[]> {
    const { width, height } = this.picture;
    const zoom = Math.min(MAX_ZOOM, side / Math.max(width, height));
    return this.linesIn(turned(wholeOf(this.picture), tilt), zoom);
  }

  async glance(line: Region): Promise<Frame[]> {
    const frames =
      this.read.get(line) ??
      (await this.models.readStrip(stripOf(this.picture, [line], AS_FOUND)));
    this.read.set(line, frames);
    return frames;
  }

  /** The stack of lines around `seed` that best reads as a plate, if any. */
  async near(seed: Region, lines: Region[]): Promise<Sighting | undefined> {
    const close = lines.filter(line => contains(around(seed), line.centre));
    const sightings: Sighting[] = [];
    for (const layout of layoutsOf(close)) {
      const frames: Frame[][] = [];
      for (const line of layout) frames.push(await this.glance(line));
      sightings.push({ layout, views: [decodePlate(frames)] });
    }
    return sightings
      .filter(sighting => fitOf(sighting) > MIN_FIT)
      .sort((a, b) => fitOf(b) - fitOf(a))[0];
  }

  /** Levels and enlarges the seed's surroundings, then reads them every way. */
  async examine(seed: Region, lines: Region[]): Promise<Sighting | undefined> {
    const level = (line: Region): Region => upright(this.picture, line);
    const pieces = await this.linesIn(
      around(seed),
      CLOSE_LINE_HEIGHT / heightOf(seed)
    );
    const fine = await this.near(seed, pieces.map(level));
    const rough = await this.near(seed, lines);
    const layout =
      rough && (!fine || fitOf(fine) < fitOf(rough) / 2)
        ? rough.layout.map(level)
        : fine?.layout;
    if (!layout) return undefined;
    const views = [...(fine?.views ?? []), ...(rough?.views ?? [])];
    for (const look of SECOND_LOOKS) {
      const strip = stripOf(this.picture, layout, look);
      views.push(decodePlate([await this.models.readStrip(strip)]));
      if (views.length > 2 && consensus(views).chance > BEYOND_DOUBT) break;
    }
    return { layout, views };
  }

  private async linesIn(region: Region, zoom: number): Promise<Region[]> {
    const words = await this.models.findText(this.picture, region, zoom);
    // Writing beside a yellow plate, such as the camera's name, is not part of it.
    const yellow = words.filter(word => isYellow(this.picture, word));
    const others = words.filter(word => !yellow.includes(word));
    return [...linesOf(yellow), ...linesOf(others)];
  }
}

/** Room for the rest of a plate, whichever of its lines this is. */
const around = (line: Region): Region => resized(line, 1.5, 3.8);
