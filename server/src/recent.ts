const KEPT = 10_000;

/** Remembers what `work` gave for the latest keys, and nothing that it threw. */
export function recent<Value>(): (key: string, work: () => Value) => Value {
  const values = new Map<string, Value>();
  return (key, work) => {
    if (values.size > KEPT) values.clear();
    if (!values.has(key)) values.set(key, work());
    return values.get(key)!;
  };
}
