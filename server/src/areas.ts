import type { Area } from './http/api';
import { permitsArea } from './permits/routes';
import { stockArea } from './stock/routes';

export const AREAS: Area[] = [stockArea, permitsArea];
