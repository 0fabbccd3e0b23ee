import { expect, test } from 'vitest';
import { useApp } from '../support/app';
import { permittedTruck, roadside, rowsOf, strangers } from './roadside';

const app = useApp();

/** Resolves once the socket has had the server's first message. */
async function openLive(officer, path = '/') {
  const page = await app.open(officer, { path });
  const greeted = new Promise(resolve =>
    page.on('websocket', socket =>
      socket.on(
        'framereceived',
        ({ payload }) => payload.includes('"alerts"') && resolve(page)
      )
    )
  );
  await page.reload();
  return greeted;
}

test('an alert is announced over any screen, and the banner opens it', async () => {
  const { officer, report } = await roadside(app, 'Jhansi');
  const page = await openLive(officer, '/more');
  await report('UP93AA0001');
  await page.getByRole('button', { name: /New alert: No permit/ }).click();
  await page.sees('with no permit issued to this plate');
  await page.press('Back');
  await rowsOf(page, 'UP 93 AA 0001').waitFor();
});

test('"High only" lists a low alert without announcing it', async () => {
  const { officer, report } = await roadside(app, 'Mahoba');
  const { plate } = await permittedTruck(app);
  await officer.post('/me', { notifications: { alerts: 'high' } });
  const page = await openLive(officer);
  await report(plate);
  await rowsOf(page, 'Off route').waitFor();
  expect(await page.getByText(/New alert/).count()).toBe(0);
});

test('a burst makes one banner, and far fewer refreshes than alerts', async () => {
  const { officer, report } = await roadside(app, 'Jalaun');
  const page = await openLive(officer);
  let refreshes = 0;
  page.on('request', request => {
    if (new URL(request.url()).pathname === '/api/alerts') refreshes++;
  });
  await Promise.all(
    strangers(100, 'C').map(({ vehicleRegNo }) => report(vehicleRegNo))
  );
  await page.sees(/\d+ new alerts/);
  await page.sees('100 high');
  expect(refreshes).toBeLessThan(25);
});

test('what was raised while the link was down is announced when it is back', async () => {
  const { officer, report } = await roadside(app, 'Hamirpur');
  const page = await app.open(officer);
  let down = false;
  let cut;
  let greeted = false;
  await page.routeWebSocket(/live/, socket => {
    if (down) return socket.close();
    cut = () => socket.close();
    socket.connectToServer().onMessage(message => {
      socket.send(message);
      if (message.includes('"alerts"')) greeted = true;
    });
  });
  await page.reload();
  await expect.poll(() => greeted, { timeout: 20_000 }).toBe(true);
  down = true;
  await cut();
  await report('UP91AA0001');
  down = false;
  await page.sees('New alert: No permit');
  await rowsOf(page, 'UP 91 AA 0001').waitFor();
});

test('with no socket at all, polling brings the alert', async () => {
  const { officer, report } = await roadside(app, 'Lalitpur');
  const page = await app.open(officer);
  await page.routeWebSocket(/live/, socket => socket.close());
  await page.clock.install();
  await page.reload();
  await page.sees('No alerts to act on');
  await report('UP94AA0001');
  await page.clock.fastForward(30_000);
  await rowsOf(page, 'UP 94 AA 0001').waitFor();
});

test('settings send a test alert, which is stored nowhere', async () => {
  const officer = await app.people.officer('Agra');
  const page = await openLive(officer, '/profile');
  await page.press('Send a test alert');
  await page.sees('Test alert: No permit');
  expect((await officer.get('/alerts')).items).toEqual([]);
});
