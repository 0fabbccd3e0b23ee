import { onlineManager } from '@tanstack/react-query';

/** TanStack Query follows the browser's events, but assumes an online start. */
export function watchConnection(): void {
  onlineManager.setOnline(navigator.onLine);
}
