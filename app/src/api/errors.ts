import type { RefusalBody } from '@mining-permits/contract/schemas/common';
import { i18n } from '../i18n';

/** Its message is fit to show. A refusal has a status; no answer has none. */
export class ApiError extends Error {
  readonly code: string;
  readonly field?: string;

  constructor(
    { code, message, field }: RefusalBody,
    readonly status?: number
  ) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

export const unanswered = (code: 'offline' | 'slow' | 'failed'): ApiError =>
  new ApiError({ code, message: i18n.t(`common.${code}`) });

/** The server said no, so asking again in the same way cannot help. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status !== undefined && error.status < 500;

/** The record is gone or barred, so an earlier copy must not be shown. */
export const isWithdrawn = (error: unknown): boolean =>
  isRefusal(error) && (error.status === 403 || error.status === 404);

export const messageOf = (error: unknown): string =>
  error instanceof ApiError ? error.message : i18n.t('common.failed');
