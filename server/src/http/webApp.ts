import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { packagePath } from '../paths';
import { Refusal } from '../refusal';

const CONTENT_POLICY = {
  'script-src': ["'self'", "'wasm-unsafe-eval'"],
  'style-src': ["'self'", "'unsafe-inline'"],
  'font-src': ["'self'"],
  'img-src': ["'self'", 'data:', 'blob:'],
  'connect-src': ["'self'", 'data:', 'blob:'],
  'worker-src': ["'self'", 'blob:'],
  // TLS is the proxy's job, and a trial on a local network has none.
  'upgrade-insecure-requests': null,
};

/** Expo puts a hash of the content in these names. */
const HASHED = /[\\/](_expo|assets)[\\/]/;

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { directives: CONTENT_POLICY },
  });
  await app.register(fastifyStatic, {
    root: packagePath('dist', 'web'),
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'
      ),
  });
  // The app's own links, such as /permits/ID, open its one page.
  app.setNotFoundHandler((request, reply) => {
    const wantsPage =
      request.method === 'GET' &&
      !request.url.startsWith('/api') &&
      request.headers.accept?.includes('text/html');
    if (!wantsPage) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}
