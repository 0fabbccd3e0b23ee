import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'user/';
const mirror = new Map<string, unknown>();

/** A full disk costs the offline copy, and must not fail the work in hand. */
const warn = (error: unknown): void => console.warn('Not stored', error);

const storedKeys = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(PREFIX));

/**
 * All that the device keeps for the signed-in user, which sign-out wipes.
 * It is mirrored in memory, so that a screen can read it in its first render.
 */
export const userStorage = {
  async load(): Promise<void> {
    mirror.clear();
    for (const [key, json] of await AsyncStorage.multiGet(await storedKeys())) {
      if (json) mirror.set(key.slice(PREFIX.length), JSON.parse(json));
    }
  },

  read: <Value>(key: string): Value | undefined =>
    mirror.get(key) as Value | undefined,

  keysUnder: (folder: string): string[] =>
    [...mirror.keys()].filter(key => key.startsWith(folder)),

  write(key: string, value: unknown): void {
    const json = JSON.stringify(value);
    mirror.set(key, JSON.parse(json));
    AsyncStorage.setItem(PREFIX + key, json).catch(warn);
  },

  remove(key: string): void {
    if (mirror.delete(key)) AsyncStorage.removeItem(PREFIX + key).catch(warn);
  },

  async wipe(): Promise<void> {
    mirror.clear();
    await AsyncStorage.multiRemove(await storedKeys());
  },
};
