import type { Area } from '../area';

export const permits: Area = { screens: {} };
