import './server';
import { StyledProvider } from '@gluestack-style/react';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { cleanup } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { queryClient } from '../../src/api/queryClient';
import { forgetSession, restoreSession } from '../../src/services/session';
import { changeSettings } from '../../src/services/settings';
import { store } from '../../src/store';
import { sessionSlice } from '../../src/store/session';
import { gluestackConfig } from '../../src/theme/gluestack';

// Jest would wait for the timers that drop unused queries.
queryClient.setQueryDefaults([], { gcTime: Infinity });
afterAll(() => queryClient.clear());

export const sessionOf = (id, user = {}) => ({
  token: `token-of-${id}`,
  user: {
    id,
    name: `User ${id}`,
    mobile: '9876543210',
    role: 'citizen',
    district: 'Banda',
    status: 'active',
    statusReason: null,
    notifications: { alerts: 'all' },
    ...user,
  },
});

export function Providers({ children }) {
  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <StyledProvider config={gluestackConfig}>{children}</StyledProvider>
      </QueryClientProvider>
    </Provider>
  );
}

/** Loses all that is in memory, and reads the device's storage again. */
export async function restart() {
  cleanup();
  store.dispatch(sessionSlice.actions.closed());
  queryClient.clear();
  await restoreSession();
}

beforeEach(async () => {
  await forgetSession();
  await changeSettings({ language: 'en', serverUrl: 'https://server.test' });
  onlineManager.setOnline(true);
});
