import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap(folder => NAMES.map(name => join(folder, name)))
      .find(existsSync);
  if (!found) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH.');
  return found;
}

/** Its camera shows `cameraFeed`, which it reads whenever a page opens it. */
export const launchChromium = (cameraFeed?: string): Promise<Browser> =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-quic',
      '--deny-permission-prompts',
      // Maps need WebGL, and a test machine has no GPU.
      '--enable-unsafe-swiftshader',
      '--use-fake-device-for-media-stream',
      ...(cameraFeed
        ? [`--use-file-for-fake-video-capture=${cameraFeed}`]
        : []),
    ],
  });
