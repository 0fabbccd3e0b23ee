import {
  MAX_FILE_BYTES,
  MAX_JSON_BYTES,
} from '@mining-permits/contract/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isBadValue, isOutage } from '../db/failures';
import { Refusal, tooLarge } from '../refusal';
import { languageOf } from './requests';

const RETRY_AFTER_SECONDS = 2;

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return tooLarge(MAX_JSON_BYTES);
    case 'FST_REQ_FILE_TOO_LARGE':
      return tooLarge(MAX_FILE_BYTES);
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return new Refusal('bad_json');
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
    case 'FST_INVALID_MULTIPART_CONTENT_TYPE':
      return new Refusal('bad_content_type');
  }
  if ((error.statusCode ?? 500) < 500 || isBadValue(error)) {
    return new Refusal('bad_request');
  }
  return new Refusal(isOutage(error) ? 'unavailable' : 'server_fault');
}

/** Drizzle's wrapper quotes the query's values, and a driver's `detail` a row. */
export function loggable(error: unknown): object {
  const { name, code, stack } = ((error as Error).cause ??
    error) as FastifyError;
  return { name, code, stack };
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const refusal = refusalFor(error);
  // Stopping waits only for callers who are still there, then closes the store.
  const isAbandoned =
    request.socket.destroyed && !request.server.server.listening;
  if (refusal.status >= 500 && !isAbandoned) {
    request.log.error(
      { route: request.routeOptions.url, fault: loggable(error) },
      refusal.code
    );
  }
  if (refusal.status === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  void reply
    .code(refusal.status)
    .type('application/json')
    .send(refusal.body(languageOf(request)));
}
