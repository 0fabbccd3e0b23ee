import type { RefusalBody } from '@mining-permits/contract/schemas/common';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig } from 'axios';
import { expireSession } from '../services/session';
import { showToast } from '../services/toast';
import { store } from '../store';
import { ApiError, messageOf, unanswered } from './errors';
import { queryClient } from './queryClient';

const PATIENCE_MS = 15_000;

const http = axios.create({
  timeout: PATIENCE_MS,
  transitional: { clarifyTimeoutError: true },
});

/** For the few things that fetch by themselves, such as images and sockets. */
function connection(): {
  origin: string;
  token: string | undefined;
  headers: Record<string, string>;
} {
  const { session, settings } = store.getState();
  return {
    origin: settings.serverUrl,
    token: session?.token,
    headers: {
      'Accept-Language': settings.language,
      ...(session && { Authorization: `Bearer ${session.token}` }),
    },
  };
}

/** A refusal is JSON even when the call asked for text or bytes. */
async function refusalIn(data: unknown): Promise<Partial<RefusalBody> | null> {
  if (Object.getPrototypeOf(data ?? {}) === Object.prototype) return data ?? {};
  return new Response(data as BodyInit).json().catch(() => null);
}

async function explain(error: unknown): Promise<unknown> {
  if (!axios.isAxiosError(error) || axios.isCancel(error as unknown)) {
    return error;
  }
  if (!error.response) {
    return unanswered(error.code === 'ETIMEDOUT' ? 'slow' : 'offline');
  }
  const { code, message, field } = (await refusalIn(error.response.data)) ?? {};
  return code && message
    ? new ApiError({ code, message, field }, error.response.status)
    : unanswered('failed');
}

/** Every call goes through here. It fails at once offline, never queues. */
async function request<Answer>(config: AxiosRequestConfig): Promise<Answer> {
  if (!onlineManager.isOnline()) throw unanswered('offline');
  const { origin, token, headers } = connection();
  try {
    const { data } = await http.request<Answer>({
      ...config,
      baseURL: `${origin}/api`,
      allowAbsoluteUrls: false,
      headers: { ...headers, ...config.headers },
    });
    return data;
  } catch (error) {
    const failure = await explain(error);
    const status = axios.isAxiosError(error) && error.response?.status;
    // A late answer to an earlier session says nothing about this one.
    if (token && token === connection().token) {
      if (status === 401) {
        showToast(messageOf(failure), 'caution');
        await expireSession();
      }
      // The user may just have been suspended, or given another role.
      if (status === 403 && config.url !== '/me') {
        void queryClient.invalidateQueries({ queryKey: ['me'], exact: true });
      }
    }
    throw failure;
  }
}

const withoutBlanks = (params: object): object =>
  Object.fromEntries(Object.entries(params).filter(([, v]) => v !== ''));

export const api = {
  request,

  /** A filter that is empty, null or undefined is left out. */
  get: <Answer>(url: string, params: object = {}): Promise<Answer> =>
    request({ url, params: withoutBlanks(params) }),

  /** `key` is the Idempotency-Key that `useWrite` hands to `send`. */
  post: <Answer>(url: string, data: object = {}, key?: string) =>
    request<Answer>({
      url,
      method: 'POST',
      data,
      headers: { 'Idempotency-Key': key },
    }),
};
