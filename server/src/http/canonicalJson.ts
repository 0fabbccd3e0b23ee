import { Refusal } from '../refusal';

/** Far deeper than any body of ours, and far short of the stack. */
const MAX_DEPTH = 32;

/** A body as JSON with its keys in order, the same however it was spelled. */
export function canonicalJson(value: unknown, depth = 0): string {
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (depth > MAX_DEPTH) throw new Refusal('bad_request');
  if (Array.isArray(value))
    return `[${value.map(item => canonicalJson(item, depth + 1))}]`;
  let members = '';
  for (const key of Object.keys(value).sort()) {
    const member = (value as Record<string, unknown>)[key];
    if (member === undefined) continue;
    members += `${members && ','}${JSON.stringify(key)}:${canonicalJson(member, depth + 1)}`;
  }
  return `{${members}}`;
}
