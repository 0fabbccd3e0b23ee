import fastifyStatic from '@fastify/static';
import { packagePath } from '../paths';
import { Refusal } from '../refusal';
import type { Api } from './api';

/** Expo puts a hash of the content in these names. */
const HASHED = /[\\/](_expo|assets)[\\/]/;

export async function serveWebApp(app: Api): Promise<void> {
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
