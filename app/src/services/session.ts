import type { Session, User } from '@mining-permits/contract/schemas/accounts';
import { Platform } from 'react-native';
import { restoreQueries } from '../api/persistedQueries';
import { queryClient } from '../api/queryClient';
import { store } from '../store';
import { sessionSlice } from '../store/session';
import { hideToast } from './toast';
import { tokenVault } from './tokenVault';
import { userStorage } from './userStorage';

const { opened, userChanged, closed } = sessionSlice.actions;
const OWNER = 'owner';

function open(session: Session): void {
  hideToast();
  queryClient.clear();
  restoreQueries(queryClient);
  store.dispatch(opened(session));
}

/** Asks the server nothing, so that the app opens with no signal. */
export async function restoreSession(): Promise<void> {
  const [token] = await Promise.all([tokenVault.read(), userStorage.load()]);
  const user = userStorage.read<User>(OWNER);
  if (token && user) open({ token, user });
}

export async function startSession(session: Session): Promise<void> {
  if (userStorage.read<User>(OWNER)?.id !== session.user.id) {
    await userStorage.wipe();
  }
  userStorage.write(OWNER, session.user);
  await tokenVault.write(session.token);
  open(session);
}

/** Takes the server's latest word on the signed-in user. */
export function updateUser(user: User): void {
  const known = store.getState().session?.user;
  if (known?.id !== user.id) return;
  if (JSON.stringify(known) === JSON.stringify(user)) return;
  userStorage.write(OWNER, user);
  store.dispatch(userChanged(user));
  if (known.role !== user.role || known.district !== user.district) {
    void queryClient.invalidateQueries();
  }
}

/** Back to Sign-in. Drafts wait there, for the same user only. */
export async function expireSession(): Promise<void> {
  store.dispatch(closed());
  queryClient.clear();
  await tokenVault.erase();
}

export async function forgetSession(): Promise<void> {
  // The next user must not land on this one's page.
  if (Platform.OS === 'web') history.replaceState(null, '', '/');
  await Promise.all([expireSession(), userStorage.wipe()]);
}
