import { configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { sessionSlice } from './session';
import { settingsSlice } from './settings';
import { toastSlice } from './toast';

export const store = configureStore({
  reducer: {
    session: sessionSlice.reducer,
    settings: settingsSlice.reducer,
    toast: toastSlice.reducer,
  },
  // The browser extension would be shown the token.
  devTools: false,
});

export const useAppSelector =
  useSelector.withTypes<ReturnType<typeof store.getState>>();
