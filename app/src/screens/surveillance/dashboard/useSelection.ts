import { useCallback, useState } from 'react';

export interface Selection {
  /** Undefined while the officer is not selecting. */
  ids: ReadonlySet<string> | undefined;
  replace: (ids: string[] | undefined) => void;
  /** Adds these, or takes them out if all were in. Starts a selection. */
  toggle: (ids: string[]) => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const toggle = useCallback(
    (toggled: string[]) =>
      setIds(before => {
        const next = new Set(before);
        const allIn = toggled.every(id => next.has(id));
        for (const id of toggled) {
          if (allIn) next.delete(id);
          else next.add(id);
        }
        return next;
      }),
    []
  );
  return { ids, toggle, replace: next => setIds(next && new Set(next)) };
}
