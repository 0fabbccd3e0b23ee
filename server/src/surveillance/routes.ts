import { hasRole, OFFICERS } from '@mining-permits/contract/roles';
import {
  WatchList,
  WatchQuery,
} from '@mining-permits/contract/schemas/watchList';
import { cappedCount } from '../db/paging';
import { eventPhotos } from '../db/tables/surveillance';
import type { Area } from '../http/api';
import type { Services } from '../services';
import { alertRoutes } from './alerts/alertRoutes';
import { countOpenAlerts } from './alerts/counts';
import { serveLiveAlerts } from './alerts/live';
import { gateEventRoutes, officerEventRoutes } from './events/eventRoutes';
import { eventIntake } from './events/intake';
import { leaseMaps } from './events/leaseMap';
import { whereNeedsPlate } from './events/queries';
import { gateRoutes } from './gates/gateRoutes';
import { gateGuard } from './gates/guard';
import { readWaitingPhotos } from './reader/queue';
import { refreshWatchList, watchList } from './watch/list';

const leaseCaches = new WeakMap<Services, ReturnType<typeof leaseMaps>>();

/** A server's routes and jobs share one map of the leases. */
function leasesOf(services: Services): ReturnType<typeof leaseMaps> {
  if (!leaseCaches.has(services)) leaseCaches.set(services, leaseMaps());
  return leaseCaches.get(services)!;
}

export const surveillanceArea: Area = {
  async routes(api, services) {
    const leases = leasesOf(services);
    gateRoutes(api);
    gateEventRoutes(api, gateGuard(services), eventIntake(services, leases));
    officerEventRoutes(api, leases);
    alertRoutes(api);
    api.get(
      '/watch-list',
      {
        config: { access: OFFICERS },
        schema: {
          summary: 'Rank vehicles and issuers over 30 days',
          querystring: WatchQuery,
          response: { 200: WatchList },
        },
      },
      request => watchList(services.store, request.context(), request.query)
    );
    await serveLiveAlerts(api, services);
  },

  async counts(context) {
    if (!hasRole(context.actor, OFFICERS)) return {};
    const needsPlate = await cappedCount(
      context.db,
      eventPhotos,
      whereNeedsPlate(context.actor)
    );
    return { ...(await countOpenAlerts(context)), needsPlate };
  },

  jobs: [
    {
      name: 'read gate photos',
      cron: '* * * * * *',
      run: services => readWaitingPhotos(services, leasesOf(services)),
    },
    {
      name: 'rank the watch list',
      cron: '*/15 * * * *',
      run: ({ store, clock }) => refreshWatchList(store, clock()),
    },
  ],
};
