import { isOutage } from './failures';

interface BatchOptions<Job> {
  /** Batches under way at once. */
  lanes?: number;
  /** The most that one batch may weigh; a heavier job goes alone. */
  capacity?: number;
  weigh?(job: Job): number;
  /** Jobs with one key run one after another, never together. */
  keyOf?(job: Job): string;
}

interface Waiting<Job, Result> {
  job: Job;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Group commit. A lone job starts at once; jobs that arrive while the lanes
 * are busy share the next run, with its round trips and its fsync. `run`
 * answers each job in order, with an Error for one that it turns down.
 */
export function batched<Job, Result>(
  run: (jobs: Job[]) => Promise<(Result | Error)[]>,
  { lanes = 2, capacity = 200, weigh = () => 1, keyOf }: BatchOptions<Job> = {}
): (job: Job) => Promise<Result> {
  let queue: Waiting<Job, Result>[] = [];
  const busyKeys = new Set<string>();
  let busyLanes = 0;
  let scheduled = false;

  function take(): Waiting<Job, Result>[] {
    const batch: Waiting<Job, Result>[] = [];
    let weight = 0;
    queue = queue.filter(waiting => {
      const key = keyOf?.(waiting.job);
      if (weight >= capacity || (key && busyKeys.has(key))) return true;
      if (key) busyKeys.add(key);
      weight += weigh(waiting.job);
      batch.push(waiting);
      return false;
    });
    return batch;
  }

  async function settle(batch: Waiting<Job, Result>[]): Promise<void> {
    try {
      const outcomes = await run(batch.map(({ job }) => job));
      batch.forEach(({ resolve, reject }, index) => {
        const outcome = outcomes[index] as Result | Error;
        if (outcome instanceof Error) reject(outcome);
        else resolve(outcome);
      });
    } catch (error) {
      if (batch.length === 1 || isOutage(error)) {
        for (const { reject } of batch) reject(error);
      } else {
        // Find the job at fault, and spare the rest.
        for (const waiting of batch) await settle([waiting]);
      }
    }
  }

  function fillLanes(): void {
    scheduled = false;
    while (busyLanes < lanes) {
      const batch = take();
      if (batch.length === 0) return;
      busyLanes++;
      void settle(batch).then(() => {
        busyLanes--;
        if (keyOf) for (const { job } of batch) busyKeys.delete(keyOf(job));
        schedule();
      });
    }
  }

  function schedule(): void {
    if (!scheduled && queue.length > 0) {
      scheduled = true;
      setImmediate(fillLanes);
    }
  }

  return job =>
    new Promise((resolve, reject) => {
      queue.push({ job, resolve, reject });
      schedule();
    });
}
