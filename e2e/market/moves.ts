/** Picks a town in the place sheet that `label` opens. */
export async function pickTown(page, label, town) {
  await page.press(new RegExp(`^${label}:`));
  await page.enter({ 'Town or coordinates': town });
  await page.tap(town);
  await page.press('Use this place');
}

/** From the marketplace to a placed order's screen. */
export async function placeOrder(page, seller, tonnes, amount) {
  await page.tab('Market');
  await page.tap(seller.user.name);
  await page.press('Place order');
  await page.enter({ Quantity: tonnes });
  await page.sees(amount);
  await pickTown(page, 'Deliver to', 'Kanpur');
  await page.shot('place-order');
  await page.expectAccessible();
  await page.press('Place order');
  await page.sees('Waiting for payment');
}

export async function payByStandIn(page, outcome) {
  await page.press(/^Pay ₹/);
  await page.sees('no money moves');
  await page.getByRole('radio', { name: outcome }).click();
  await page.press(/^Pay ₹/);
}
