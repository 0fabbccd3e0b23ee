import fc from 'fast-check';

export const sample = (arbitrary, numRuns) =>
  fc.sample(fc.noBias(arbitrary), { numRuns, seed: 7 });

export const plateOf = n =>
  `${n % 9 ? 'UP' : 'MP'}${10 + (n % 40)}${n % 500 ? 'AB' : 'XQ'}${1000 + n}`;

/** Parts that no plate has, that few have and that most have, of every length. */
export const PARTS = ['Z', 'QX', 'Q', 'XQ', '1037', 'UP11', 'MP', 'U', 'AB1'];

/** Queries that each give some of these filters one of its values. */
export const someQueries = (filters: Record<string, string[]>, count) =>
  sample(
    fc.record(
      Object.fromEntries(
        Object.entries(filters).map(([name, values]) => [
          name,
          fc.constantFrom(...values),
        ])
      ),
      { requiredKeys: [] }
    ),
    count
  );

export async function insertAll(db, table, rows) {
  for (let start = 0; start < rows.length; start += 500)
    await db.insert(table).values(rows.slice(start, start + 500));
}

/** The ids on the first pages of a list. */
export async function idsOnPages(person, path, query, pages) {
  const ids = [];
  let cursor;
  do {
    const page = await person.get(path, {
      ...query,
      ...(cursor && { cursor }),
    });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor && --pages > 0);
  return ids;
}

export const newestFirst = key => (a, b) =>
  b[key] - a[key] || (a.id < b.id ? 1 : -1);
