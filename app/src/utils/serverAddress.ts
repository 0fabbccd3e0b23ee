const ADDRESS =
  /^(https?:\/\/)?([a-z\d.-]+(?::\d{1,5})?)((?:\/[\w.~-]+)*?)(?:\/api)?\/*$/i;

/** A typed or pasted address as the client needs it, or null if it is none. */
export function serverAddress(typed: string): string | null {
  const [, scheme = 'https://', host, path] = ADDRESS.exec(typed.trim()) ?? [];
  return host ? `${scheme}${host}`.toLowerCase() + path : null;
}
