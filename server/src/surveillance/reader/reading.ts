/** What a photo shows: a plate's key, or null, and how sure that is (0 to 1). */
export interface Reading {
  plate: string | null;
  confidence: number;
}

export const NO_READING: Reading = { plate: null, confidence: 0 };

const CONFIDENT = 0.75;

/** Whether a truck may be judged on this reading with no officer looking. */
export const isConfident = (
  reading: Reading
): reading is Reading & { plate: string } =>
  reading.plate !== null && reading.confidence >= CONFIDENT;
