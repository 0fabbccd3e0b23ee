import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { startServer } from '../../server/test/harness/server';
import { writeCameraFeed } from './camera';
import { launchChromium } from './chromium';
import { openPhone } from './phone';

const WEB_APP = join(import.meta.dirname, '../../dist/web/index.html');

/**
 * The real server, the built web app and a Chromium, for one test file. It has
 * all that the server's harness has (`people`, `clock`, `runJobs`), and:
 *
 * - `open(person?, {path, language, viewport, camera, location})`: a new phone,
 *   signed in as that person. `camera: false` denies the camera, and location
 *   is denied unless a `{lat, lng}` is given.
 * - `showQr(text)`: what the camera sees from the next time that it is opened.
 *
 * A test fails if a page throws, or asks anything of an outside host.
 */
export function useApp(options?) {
  const faults = [];
  let browser;
  let cameraFeed;
  const app = {
    address: '',
    showQr: text => writeCameraFeed(cameraFeed, text),
    async open(person?, phone = {}) {
      const session = person && {
        token: person.token,
        user: await person.get('/me'),
      };
      return openPhone(browser, app.address, session, faults, phone);
    },
  };
  const whole = app as typeof app & Awaited<ReturnType<typeof startServer>>;

  beforeAll(async () => {
    if (!existsSync(WEB_APP)) throw new Error('Run `npm run build` first.');
    Object.assign(app, await startServer(options));
    app.address = await whole.listen();
    cameraFeed = join(whole.location.dataDir, 'camera.y4m');
    await writeCameraFeed(cameraFeed);
    browser = await launchChromium(cameraFeed);
  });

  afterEach(async ({ task }) => {
    for (const [index, context] of browser.contexts().entries()) {
      if (task.result?.state === 'fail') {
        const name = `failed-${task.name.replace(/\W+/g, '-')}-${index}`;
        await context.pages()[0]?.shot?.(name);
      }
      await context.close();
    }
    expect(faults.splice(0)).toEqual([]);
  });

  afterAll(async () => {
    await browser?.close();
    await whole.stop?.();
  });

  return whole;
}
