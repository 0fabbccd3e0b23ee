import type { Language } from '@mining-permits/contract/enums';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

export interface Settings {
  language: Language;
  /** With no trailing slash. Empty in a browser, which uses its own origin. */
  serverUrl: string;
}

const initialState: Settings = {
  language: getLocales()[0]?.languageCode === 'hi' ? 'hi' : 'en',
  serverUrl:
    Platform.OS === 'web' ? '' : (process.env.EXPO_PUBLIC_SERVER_URL ?? ''),
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    changed: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
  },
});
