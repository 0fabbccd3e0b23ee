import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells the query layer when the server is in reach and the app in front. */
export function watchConnection(serverUrl: string): void {
  // Configuring drops NetInfo's listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false)
    )
  );
  focusManager.setEventListener(setFocused => {
    const watch = AppState.addEventListener('change', state =>
      setFocused(state === 'active')
    );
    return () => watch.remove();
  });
}
