/** `send` puts a request to a running server, over a socket. */
export const overHttp = address => async (method, path, headers, body) => {
  const response = await fetch(`${address}/api${path}`, {
    method,
    headers,
    body,
  });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    bytes: Buffer.from(await response.arrayBuffer()),
  };
};

/** `send` puts a request through the whole app, with no socket. */
export const inProcess = app => async (method, path, headers, payload) => {
  const response = await app.inject({
    method,
    url: `/api${path}`,
    headers,
    payload,
  });
  return {
    status: response.statusCode,
    headers: response.headers,
    bytes: response.rawPayload,
  };
};

/**
 * Calls the API with one token. `get` and `post` give the answer's body and
 * throw on a refusal; `try.get` and `try.post` give `{status, body, headers,
 * bytes}`. A body may be FormData.
 */
export function caller(send, token?) {
  async function request(method, path, body?, extraHeaders = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...extraHeaders,
    };
    const answer = await send(
      method,
      path,
      headers,
      isJson ? JSON.stringify(body) : body
    );
    const gotJson = answer.headers['content-type']?.includes('json');
    return { ...answer, body: gotJson ? JSON.parse(answer.bytes) : undefined };
  }
  const attempt = {
    get: (path, query?, headers?) =>
      request(
        'GET',
        query ? `${path}?${new URLSearchParams(query)}` : path,
        undefined,
        headers
      ),
    post: (path, body?, headers?) => request('POST', path, body, headers),
  };
  const orThrow = call => async (path, input?, headers?) => {
    const { status, body } = await call(path, input, headers);
    if (status >= 300)
      throw new Error(`${path}: ${status} ${JSON.stringify(body)}`);
    return body;
  };
  return {
    token,
    get: orThrow(attempt.get),
    post: orThrow(attempt.post),
    try: attempt,
  };
}
