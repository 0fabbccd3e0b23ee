export type Element = string | number | boolean | null | undefined;

const quoted = (element: Element): string =>
  element == null ? 'null' : `"${String(element).replace(/["\\]/g, '\\$&')}"`;

/** JSON is far quicker to write, and differs from PostgreSQL only in its escapes. */
export function arrayLiteral(elements: Element[]): string {
  const json = JSON.stringify(elements).slice(1, -1);
  return `{${json.includes('\\') ? elements.map(quoted).join() : json}}`;
}
