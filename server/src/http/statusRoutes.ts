import { ROLES } from '@mining-permits/contract/roles';
import { Health, Home } from '@mining-permits/contract/schemas/status';
import { adminExists } from '../db/admins';
import type { Services } from '../services';
import type { Api, Area } from './api';

export function statusRoutes(
  api: Api,
  { store, settings }: Services,
  areas: Area[]
): void {
  api.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      schema: {
        summary: 'Answers 200 while the database does',
        response: { 200: Health },
      },
    },
    async () => ({
      ok: true,
      setupNeeded: !(await adminExists(store.db)),
      demo: settings.demo,
      testPayments: settings.testPayments,
    })
  );

  api.get(
    '/home',
    {
      config: { access: ROLES },
      schema: {
        summary: "Count the user's open items",
        response: { 200: Home },
      },
    },
    async request => {
      const context = request.context();
      const counts = await Promise.all(
        areas.map(area => area.counts?.(context))
      );
      return { counts: Object.assign({}, ...counts) };
    }
  );
}
