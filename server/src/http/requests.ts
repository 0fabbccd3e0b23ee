import type { Language } from '@mining-permits/contract/enums';
import type { AuditAction } from '@mining-permits/contract/phrases/catalogue';
import type { FastifyRequest } from 'fastify';
import { recordActs } from '../db/audit';
import {
  recallAnswers,
  rememberAnswers,
  ticketFor,
  type Ticket,
} from '../db/idempotency';
import { Refusal } from '../refusal';
import type { Context, Services } from '../services';
import type { Api } from './api';
import { canonicalJson } from './canonicalJson';

interface WriteOptions {
  /** For the audit trail, where neither `:id` nor the answer's is the subject. */
  subjectId?: string;
  /** For the audit trail. Defaults to the body's reason, note or remarks. */
  note?: string;
  /** Stands for a multipart body when a retry is compared with the first try. */
  digest?: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** For reading. */
    context(): Context;
    /**
     * Runs `work` in one transaction with its audit entry, at most once for an
     * Idempotency-Key. The entry's subject is the route's `:id`, or else the
     * answer's `id`.
     */
    write<Answer extends object>(
      action: AuditAction,
      work: (context: Context) => Promise<Answer>,
      options?: WriteOptions
    ): Promise<Answer>;
  }
}

const MAX_KEY_LENGTH = 200;

export const languageOf = (request: FastifyRequest): Language =>
  /^hi\b/i.test(request.headers['accept-language'] ?? '') ? 'hi' : 'en';

/** A multipart request names what it `sent`, and the `content` that it meant. */
export function ticketOf(
  request: FastifyRequest,
  sent = request.rawBody,
  content: unknown = request.body ?? {}
): Ticket | undefined {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '') return undefined;
  if (key.length > MAX_KEY_LENGTH) {
    throw new Refusal('field_too_long', {
      field: 'Idempotency-Key',
      limit: MAX_KEY_LENGTH,
    });
  }
  // Before sign-in, only the mobile number tells callers apart.
  const { mobile = '' } = (request.body ?? {}) as { mobile?: string };
  return ticketFor(
    request.callerId || mobile,
    key,
    `${request.url} ${canonicalJson(content)}`,
    `${request.url} ${sent}`
  );
}

function noteOf({ body, routeOptions }: FastifyRequest): string | undefined {
  // Without a schema, nothing has limited the text.
  if (!routeOptions.schema?.body) return undefined;
  const { reason, note, remarks } = (body ?? {}) as Record<string, unknown>;
  return [reason, note, remarks].find(text => typeof text === 'string');
}

export function equipRequests(api: Api, { store, clock }: Services): void {
  api.decorateRequest('context', function (this: FastifyRequest) {
    const { actor } = this;
    return { db: store.db, actor, now: clock(), language: languageOf(this) };
  });

  api.decorateRequest('write', function <
    Answer extends object,
  >(this: FastifyRequest, action: AuditAction, work: (context: Context) => Promise<Answer>, options: WriteOptions = {}) {
    const ticket = ticketOf(this, options.digest, options.digest);
    return store.transaction(async tx => {
      const [earlier] = await recallAnswers<Answer>(tx, [ticket]);
      if (earlier instanceof Refusal) throw earlier;
      if (earlier) return earlier;

      const context = { ...this.context(), db: tx };
      const answer = await work(context);
      const at = context.now;
      const subjectId =
        options.subjectId ??
        (this.params as { id?: string }).id ??
        (answer as { id?: string }).id;
      const note = options.note ?? noteOf(this);
      await Promise.all([
        recordActs(tx, [
          { actor: this.actor ?? null, action, at, subjectId, note },
        ]),
        rememberAnswers(tx, [{ ticket, answer, at }]),
      ]);
      return answer;
    });
  });
}
