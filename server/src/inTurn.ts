import { Refusal } from './refusal';

const queues = new Map<string, { last: Promise<unknown>; length: number }>();

/**
 * In this process, work under one name runs one at a time, in order. Work
 * that would make its queue longer than `longest` is refused.
 */
export async function inTurn<Result>(
  name: string,
  work: () => Promise<Result>,
  longest = Infinity
): Promise<Result> {
  const queue = queues.get(name) ?? { last: Promise.resolve(), length: 0 };
  if (queue.length >= longest) throw new Refusal('too_many_requests');
  queues.set(name, queue);
  queue.length++;
  const turn = queue.last.then(work, work);
  queue.last = turn;
  return turn.finally(() => {
    if (--queue.length === 0) queues.delete(name);
  });
}
