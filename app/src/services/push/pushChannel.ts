import type { Alert } from '@mining-permits/contract/schemas/alerts';

export type PushedAlert = Pick<
  Alert,
  'id' | 'kind' | 'severity' | 'vehicleRegNo' | 'checkpointName'
>;

export type PushMessage =
  /** To be announced. A test alert is in no list and cannot be opened. */
  | { type: 'alerts'; items: PushedAlert[]; test: boolean }
  /** The lists and counts are out of date. */
  | { type: 'changed' };

type Handler = (message: PushMessage) => void;

/** Both methods return the function that undoes them. */
export interface PushChannel {
  register(token: string): () => void;
  onMessage(handler: Handler): () => void;
}

/** The handlers of one channel. */
export function createAudience(): Pick<PushChannel, 'onMessage'> & {
  tell: Handler;
} {
  const handlers = new Set<Handler>();
  return {
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    tell: message => handlers.forEach(handler => handler(message)),
  };
}
