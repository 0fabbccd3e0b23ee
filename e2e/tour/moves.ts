import { expect } from 'vitest';
import { DESKTOP, PHONE } from '../support/phone';

const RAW_KEY = /\b[a-z][A-Za-z]+(\.[a-zA-Z_]{3,})+\b|\{\{/;

async function loaded(page) {
  await page.front().getByRole('heading').first().waitFor();
  // A long list keeps a spinner at its foot, out of sight.
  await expect
    .poll(
      () =>
        page
          .getByRole('progressbar')
          .evaluateAll(all =>
            all.some(each => each.getBoundingClientRect().top < innerHeight)
          ),
      { timeout: 20_000 }
    )
    .toBe(false);
}

/** As the browser's own Forward button does, with no reload. */
export async function goTo(page, url) {
  await page.evaluate(to => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
  await page.waitForTimeout(300);
}

/**
 * Saves tour/WIDTH-LANGUAGE-NAME.png at both widths. axe is slow, so it sees
 * English on the phone and Hindi on the desktop.
 */
export async function inspect(page, language, name) {
  await loaded(page);
  expect.soft(await page.front().innerText(), name).not.toMatch(RAW_KEY);
  for (const viewport of [PHONE, DESKTOP]) {
    await page.setViewportSize(viewport);
    if ((language === 'en') === (viewport === PHONE)) {
      expect.soft(await page.violations(), name).toEqual([]);
    }
    // A map draws some time after it is shown or resized.
    if (await page.front().locator('canvas').count())
      await page.waitForTimeout(500);
    await page.shot(`tour/${viewport.width}-${language}-${name}`);
    const width = await page.evaluate(
      () => document.documentElement.scrollWidth
    );
    expect.soft(width, name).toBeLessThanOrEqual(viewport.width);
  }
  await page.setViewportSize(PHONE);
}
