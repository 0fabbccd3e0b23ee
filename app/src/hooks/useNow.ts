import { useEffect, useReducer } from 'react';

const TICK_MS = 20_000;

/** The time, for countdowns. It also ticks at the very instant of `deadline`. */
export function useNow(deadline: number): number {
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  const now = Date.now();
  const pending = deadline > now;
  useEffect(() => {
    if (!pending) return;
    const timer = setTimeout(tick, Math.min(TICK_MS, deadline - Date.now()));
    return () => clearTimeout(timer);
  }, [deadline, pending, ticks]);
  return now;
}
