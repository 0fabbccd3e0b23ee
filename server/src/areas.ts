import type { Area } from './http/api';

export const AREAS: Area[] = [];
