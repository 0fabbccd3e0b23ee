const queues = new Map<string, Promise<unknown>>();

/** In this process, work under one name runs one at a time, in order. */
export function inTurn<Result>(
  name: string,
  work: () => Promise<Result>
): Promise<Result> {
  const turn = (queues.get(name) ?? Promise.resolve()).then(work, work);
  queues.set(name, turn);
  return turn.finally(() => {
    if (queues.get(name) === turn) queues.delete(name);
  });
}
