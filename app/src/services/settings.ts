import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryClient } from '../api/queryClient';
import { i18n } from '../i18n';
import { store } from '../store';
import { type Settings, settingsSlice } from '../store/settings';
import { watchConnection } from './connection';

const KEY = 'settings';

async function chosenSettings(): Promise<Partial<Settings>> {
  return JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}');
}

async function apply(change: Partial<Settings>): Promise<void> {
  store.dispatch(settingsSlice.actions.changed(change));
  const { language, serverUrl } = store.getState().settings;
  watchConnection(serverUrl);
  await i18n.changeLanguage(language);
}

export const restoreSettings = async (): Promise<void> =>
  apply(await chosenSettings());

/** Stores only what the user chose, so a new build's defaults still apply. */
export async function changeSettings(change: Partial<Settings>): Promise<void> {
  await apply(change);
  // The server words its answers in the language asked for.
  void queryClient.invalidateQueries();
  const chosen = { ...(await chosenSettings()), ...change };
  await AsyncStorage.setItem(KEY, JSON.stringify(chosen));
}
