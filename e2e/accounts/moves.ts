export async function pickFile(page, button, name, buffer, mimeType) {
  const chooser = page.waitForEvent('filechooser');
  await page.press(button);
  await (await chooser).setFiles({ name, buffer, mimeType });
}

/** Presses an act's button, then confirms it in its sheet. */
export async function act(page, label, reason?) {
  await page.tap(label);
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.waitFor();
  if (reason) await page.enter({ Reason: reason });
  await page.press(label);
  await sheet.waitFor({ state: 'hidden' });
}

/** The picture comes second, by when a map has had time to draw. */
export async function look(page, name) {
  await page.expectAccessible();
  await page.shot(name);
}
