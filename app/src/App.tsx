import { StyledProvider } from '@gluestack-style/react';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { InteractionManager, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { queryClient } from './api/queryClient';
import { AppFrame } from './components/templates/AppFrame';
import { i18n } from './i18n';
import { RootGate } from './navigation/RootGate';
import { restoreSession } from './services/session';
import { restoreSettings } from './services/settings';
import { store } from './store';
import { loadFonts } from './theme/fonts';
import { gluestackConfig } from './theme/gluestack';

const LIST_WORK_MS = 50;

if (Platform.OS === 'web') {
  // With no deadline, lists draw further rows only in an idle callback, which a
  // busy browser may never grant.
  InteractionManager.setDeadline(LIST_WORK_MS);
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
}

export function App(): ReactElement {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    // Whatever cannot be restored, the app still opens: at worst on Sign-in.
    void Promise.allSettled([
      loadFonts(),
      restoreSettings(),
      restoreSession(),
    ]).then(() => setReady(true));
  }, []);

  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <StyledProvider config={gluestackConfig} colorMode="dark">
          <SafeAreaProvider>
            <StatusBar style="light" />
            <AppFrame>{ready && <RootGate />}</AppFrame>
          </SafeAreaProvider>
        </StyledProvider>
      </QueryClientProvider>
    </Provider>
  );
}
