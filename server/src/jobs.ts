import { Cron } from 'croner';
import type { FastifyBaseLogger } from 'fastify';
import { AREAS } from './areas';
import { forgetOldAnswers } from './db/idempotency';
import type { TimedJob } from './http/api';
import { loggable } from './http/errors';
import type { Services } from './services';

export const TIMED_JOBS: TimedJob[] = [
  {
    name: 'forget old idempotent answers',
    cron: '*/10 * * * *',
    run: ({ store, clock }) => forgetOldAnswers(store.db, clock()),
  },
  {
    name: 'tidy the store',
    cron: '41 * * * *',
    run: ({ store }) => store.tidy(),
  },
  ...AREAS.flatMap(area => area.jobs ?? []),
];

/**
 * Runs each job now, for what fell due while the server was down, and then on
 * its schedule. Gives a function that stops them and waits for any under way.
 */
export function startJobs(
  services: Services,
  log: FastifyBaseLogger
): () => Promise<void> {
  const latestRuns = new Map<string, Promise<void>>();
  const crons = TIMED_JOBS.map(({ name, cron, run }) => {
    const job = new Cron(cron, { protect: true }, () => {
      const running = run(services).catch((error: unknown) =>
        log.error({ job: name, fault: loggable(error) }, 'job failed')
      );
      latestRuns.set(name, running);
      return running;
    });
    void job.trigger();
    return job;
  });
  return async () => {
    for (const job of crons) job.stop();
    await Promise.all(latestRuns.values());
  };
}
