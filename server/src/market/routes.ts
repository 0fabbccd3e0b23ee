import type { Area } from '../http/api';
import { lapseOverdue } from './acts';
import { jobRoutes } from './jobRoutes';
import { offerRoutes } from './offerRoutes';
import { orderRoutes } from './orderRoutes';
import { paymentRoutes } from './paymentRoutes';
import { sendRefunds } from './payments/refunds';
import { countOrders } from './queries';

export const marketArea: Area = {
  counts: countOrders,
  jobs: [
    { name: 'cancel unaccepted orders', cron: '* * * * *', run: lapseOverdue },
    { name: 'send refunds', cron: '*/15 * * * * *', run: sendRefunds },
  ],
  routes(api, services) {
    offerRoutes(api);
    orderRoutes(api, services);
    paymentRoutes(api, services);
    jobRoutes(api);
  },
};
