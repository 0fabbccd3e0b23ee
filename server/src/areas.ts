import { accountsArea } from './accounts/routes';
import { demoArea } from './demo/routes';
import { eservicesArea } from './eservices/routes';
import { reportsArea } from './reports/routes';
import { filesArea } from './files/routes';
import { sitesArea } from './sites/routes';
import { surveillanceArea } from './surveillance/routes';
import { vehiclesArea } from './vehicles/routes';
import type { Area } from './http/api';
import { marketArea } from './market/routes';
import { permitsArea } from './permits/routes';
import { stockArea } from './stock/routes';

export const AREAS: Area[] = [
  accountsArea,
  demoArea,
  filesArea,
  sitesArea,
  vehiclesArea,
  stockArea,
  permitsArea,
  marketArea,
  surveillanceArea,
  eservicesArea,
  reportsArea,
];
