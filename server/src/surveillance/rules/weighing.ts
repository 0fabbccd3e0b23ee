import type { Weighing } from './facts';

const EMPTY_KG = 500;
const GROSS_DOUBT_PERCENT = 3;

export interface Scales {
  weightKg: number | null;
  grossKg: number | null;
  loaded: boolean | null;
}

/** `tareKg` is the vehicle's, and only if an officer has checked it. */
export function weigh(scales: Scales, tareKg: number | null): Weighing {
  const { weightKg, grossKg, loaded } = scales;
  if (weightKg !== null) return weighed(weightKg, 0);
  if (grossKg !== null && tareKg !== null) {
    return weighed(
      Math.max(0, grossKg - tareKg),
      (grossKg * GROSS_DOUBT_PERCENT) / 100
    );
  }
  const load = loaded === null ? 'unknown' : loaded ? 'loaded' : 'empty';
  return { load, netKg: null, doubtKg: 0 };
}

const weighed = (netKg: number, doubtKg: number): Weighing => ({
  load: netKg - doubtKg > EMPTY_KG ? 'loaded' : 'empty',
  netKg,
  doubtKg,
});
