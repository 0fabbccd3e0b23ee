import type { Area } from '../http/api';
import { authRoutes } from './authRoutes';
import { forgetOldGuesses } from './guesses';
import { profileRoutes } from './profileRoutes';
import { countRegistrations } from './queries';
import { forgetOldSessions } from './sessions';
import { userRoutes } from './userRoutes';

export const accountsArea: Area = {
  counts: countRegistrations,
  routes(api, services) {
    authRoutes(api, services);
    profileRoutes(api, services);
    userRoutes(api);
  },
  jobs: [
    {
      name: 'forget old sessions and guesses',
      cron: '7 * * * *',
      async run({ store, clock }) {
        await forgetOldSessions(store.db, clock());
        await forgetOldGuesses(store.db, clock());
      },
    },
  ],
};
