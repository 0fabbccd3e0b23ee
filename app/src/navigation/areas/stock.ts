import {
  DIRECTORATE,
  OFFICERS,
  RECEIVERS,
  SELLERS,
} from '@mining-permits/contract/roles';
import { type Area, lazyParts } from '../area';

declare module '../params' {
  interface ScreenParams {
    /** An officer names the owner. */
    Stock: { ownerId?: string } | undefined;
    AddStock: undefined;
    AdjustStock: { ownerId: string };
  }
}

const part = lazyParts(() => import('../../screens/stock'));

export const stock: Area = {
  screens: {
    Stock: {
      path: 'stock',
      roles: [...RECEIVERS, ...OFFICERS],
      component: part('StockScreen'),
      attention: 'incomingPermits',
    },
    AddStock: {
      path: 'stock/new',
      roles: SELLERS,
      component: part('AddStockScreen'),
    },
    AdjustStock: {
      path: 'stock/:ownerId/adjust',
      roles: DIRECTORATE,
      component: part('AdjustStockScreen'),
    },
  },
  tiles: [
    {
      roles: SELLERS,
      label: 'stock.add',
      icon: 'layers',
      to: { name: 'AddStock' },
    },
  ],
  more: [
    {
      roles: ['department'],
      label: 'stock.title',
      icon: 'layers',
      to: { name: 'Stock' },
    },
  ],
};
