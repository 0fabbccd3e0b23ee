import type { Language } from './enums';
import type { Alert } from './schemas/alerts';

/** Of the officers' socket.io connection, on WebSocket transport only. */
export const LIVE_PATH = '/api/live';

/** The handshake's `auth`. */
export interface LiveAuth {
  token: string;
  language?: Language;
  /** The last `at` received, to be sent what was missed since. */
  since?: string;
}

export interface LiveMessages {
  /**
   * New alerts that the officer's notification settings allow. Sent on every
   * connection too, even with none. A catch-up may repeat an alert.
   */
  alerts: (message: { items: Alert[]; at: string }) => void;
  /** The officer's lists and counts are out of date, whatever the settings. */
  changed: () => void;
}
