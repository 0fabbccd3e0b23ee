import { readFile } from 'node:fs/promises';
import { formatPlate } from '@mining-permits/contract/plates';
import { qrCodesIn } from '../../server/test/harness/pictures';
import { pickTown } from '../market/moves';

export const plateOf = vehicle =>
  formatPlate(vehicle.regNo ?? vehicle.vehicleRegNo);

/** Fills Issue Permit, finding the truck by the last digits of its plate. */
export async function fillPermit(page, vehicle, tonnes) {
  await page.enter({ Vehicle: vehicle.regNo.slice(-4) });
  await page.tap(plateOf(vehicle));
  await page.enter({ Quantity: tonnes });
  await pickTown(page, 'Destination', 'Kanpur');
}

/** Reads the QR in front from the screen's pixels, as a scanner would. */
export async function qrOnScreen(page) {
  await page.front().getByRole('img', { name: /QR/ }).waitFor();
  const [text] = await qrCodesIn(await page.screenshot());
  return text;
}

/** Saves a screenshot, and has axe look at the same screen. */
export async function inspect(page, name) {
  await page.shot(name);
  await page.expectAccessible();
}

export async function downloaded(page, button) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.press(button),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}
