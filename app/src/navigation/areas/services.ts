import type { Area } from '../area';

export const services: Area = { screens: {} };
