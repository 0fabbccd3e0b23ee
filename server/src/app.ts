import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import type { TypeBoxTypeProvider } from '@fastify/type-provider-typebox';
import {
  MAX_FILE_BYTES,
  MAX_JSON_BYTES,
} from '@mining-permits/contract/limits';
import { MINUTE_MS } from '@mining-permits/contract/time';
import Fastify, {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import { AREAS } from './areas';
import { enforceAccess } from './http/access';
import type { Api } from './http/api';
import { answerError } from './http/errors';
import { describeApi } from './http/openapi';
import { equipRequests } from './http/requests';
import { statusRoutes } from './http/statusRoutes';
import { acceptTokens } from './http/tokens';
import { validateRequests } from './http/validation';
import { serveWebApp } from './http/webApp';
import { Refusal } from './refusal';
import type { Services } from './services';

/** For each account or gate, in each process. Stops a runaway script only. */
const REQUESTS_PER_MINUTE = 30_000;
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

/** All that JSON and downloads need; Helmet is for the web app's pages. */
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; sandbox",
  'x-content-type-options': 'nosniff',
};

async function registerApi(api: Api, services: Services): Promise<void> {
  api.addHook('onRequest', (_, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
  enforceAccess(api);
  validateRequests(api);
  equipRequests(api, services);
  await api.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    keyGenerator: request => request.callerId || request.ip,
    errorResponseBuilder: () => new Refusal('too_many_requests'),
  });
  await api.register(multipart, {
    limits: {
      fileSize: MAX_FILE_BYTES,
      fieldSize: MAX_JSON_BYTES,
      files: 2,
      fields: 4,
    },
  });
  await describeApi(api);
  statusRoutes(api, services, AREAS);
  for (const area of AREAS) await area.routes(api, services);
}

async function logAnswer(
  request: FastifyRequest,
  reply: FastifyReply
): Promise<void> {
  const route = `${request.method} ${request.routeOptions.url}`;
  request.log.debug(
    { route, status: reply.statusCode, ms: reply.elapsedTime },
    'answered'
  );
}

/** The whole server, not yet listening. */
export async function buildApp(
  services: Services,
  logger: FastifyServerOptions['logger']
): Promise<Api> {
  const app = Fastify({
    logger,
    // Its request lines would hold the query, and so a QR's signature.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    exposeHeadRoutes: false,
    // Or everyone behind the TLS proxy would share one address's rate limit.
    trustProxy: 'loopback',
    frameworkErrors: answerError,
  }).withTypeProvider<TypeBoxTypeProvider>();
  app.decorate('accessRules', []);
  app.setErrorHandler(answerError);
  if (['debug', 'trace'].includes(app.log.level))
    app.addHook('onResponse', logAnswer);
  await acceptTokens(app, services);
  await app.register(serveWebApp);
  await app.register(api => registerApi(api as Api, services), {
    prefix: '/api',
  });
  await app.ready();
  return app;
}
