import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Writes the service worker that stores the exported web app in `folder`. */
export async function writeOfflineShell(folder) {
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,wasm,ttf,woff2,png,ico}'],
    // The default skips node_modules, which Expo keeps in the fonts' paths.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
