import {
  createAudience,
  type PushChannel,
  type PushedAlert,
} from './pushChannel';

const { onMessage, tell } = createAudience();
let registered = false;

/** Fires test alerts on this device alone, with no server. */
export const localChannel: PushChannel & { fire(alert: PushedAlert): void } = {
  register() {
    registered = true;
    return () => {
      registered = false;
    };
  },
  onMessage,
  fire(alert) {
    if (registered) tell({ type: 'alerts', items: [alert], test: true });
  },
};
