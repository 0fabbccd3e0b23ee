import type { Area } from '../area';

export const surveillance: Area = { screens: {} };
