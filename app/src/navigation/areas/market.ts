import type { Area } from '../area';

export const market: Area = { screens: {} };
