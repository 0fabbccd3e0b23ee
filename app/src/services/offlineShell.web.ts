/** Storing the rest must not slow a first visit on a thin link. */
const HEAD_START_MS = 3_000;

async function register(workers: ServiceWorkerContainer): Promise<void> {
  if (workers.controller) {
    workers.addEventListener('controllerchange', () => location.reload());
    // A new release takes over only at a start. Mid-visit it would delete the
    // chunks that the running page has yet to load.
    const installed = await workers.getRegistration();
    installed?.waiting?.postMessage({ type: 'SKIP_WAITING' });
  } else {
    await new Promise(resolve => setTimeout(resolve, HEAD_START_MS));
  }
  await workers.register('/sw.js');
}

/**
 * Stores the whole web app for use with no network. Browsers offer this only
 * over HTTPS and on localhost.
 */
export function keepShellOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  register(navigator.serviceWorker).catch(error =>
    console.warn('The app was not stored for offline use.', error)
  );
}
