import axios, { AxiosError } from 'axios';

/**
 * Stands in for the network under the real client. Import it before the app.
 * `answer('POST /path', reply)` takes `{status, data}`, `{fails: code}` or a
 * function of the request; anything else is unreachable.
 */
export const server = {
  calls: [],
  replies: new Map(),
  answer: (route, reply) => void server.replies.set(route, reply),
  callsTo: route => server.calls.filter(call => call.route === route),
};

axios.defaults.adapter = async config => {
  const route = `${config.method.toUpperCase()} ${config.url}`;
  server.calls.push({ route, ...config });
  const known = server.replies.get(route) ?? { fails: 'ERR_NETWORK' };
  const reply = typeof known === 'function' ? await known(config) : known;
  if (reply.fails) throw new AxiosError('No answer', reply.fails, config);
  const response = { status: 200, headers: {}, config, ...reply };
  if (response.status < 400) return response;
  throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, {}, response);
};

beforeEach(() => {
  server.calls.length = 0;
  server.replies.clear();
});
