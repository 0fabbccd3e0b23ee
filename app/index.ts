import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { keepShellOffline } from './src/services/offlineShell';

registerRootComponent(App);
keepShellOffline();
