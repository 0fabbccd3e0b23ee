// Run once for each new format: `npx tsx server/test/formats/make.ts`.
// It keeps an embedded store as this release writes it, with what the API
// answered from it. A fixture that has been released is never made again.
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { formatOf } from '../../src/db/migrate';
import { openServer } from '../../src/open';
import { caller, inProcess } from '../harness/caller';
import { emptyStore } from '../harness/database';
import { formOf, photo } from '../harness/forms';
import { BANDA, KANPUR, permitFrom, population } from '../harness/people';
import { countOf, MADE_AT, tablesOf } from './fixture';

const { dataDir, remove } = await emptyStore({ embedded: true });
const server = await openServer({
  dataDir,
  demo: false,
  testPayments: true,
  clock: () => new Date(MADE_AT),
  logger: false,
});
const send = inProcess(server.app);
const people = await population(send, server.services.keys.setupCode);
const { admin } = people;
const [lessee, carrier, citizen] = [
  await people.lessee({ tonnes: 100 }),
  await people.transporter(),
  await people.citizen({ name: 'परीक्षण नागरिक' }),
];

const permit = await lessee.post(
  '/permits',
  permitFrom(lessee, carrier.vehicle)
);
await admin.get('/permits/verify', { qr: permit.qrPayload });
const { key } = await admin.post('/checkpoints', {
  name: 'Gate',
  district: 'Banda',
  location: KANPUR,
});
const event = JSON.stringify({
  vehicleRegNo: permit.vehicleRegNo,
  weightTonnes: 22,
});
const { alerts, photoUrl } = await caller(send, key).post(
  '/checkpoint-events',
  formOf({ event, photo: await photo() })
);
await admin.post(`/alerts/${alerts[0].id}/acknowledge`);
const offer = await lessee.post('/offers', {
  mineral: 'sand',
  pricePerTonne: 800,
  availableTonnes: 50,
});
const order = await citizen.post('/orders', {
  offerId: offer.id,
  qtyTonnes: 5,
  deliveryPoint: KANPUR,
});
await citizen.post(`/orders/${order.id}/pay`, { outcome: 'paid' });
await citizen.post('/complaints', {
  text: 'रात में खनन',
  location: BANDA,
  photos: [],
});
await citizen.post('/applications', {
  serviceType: 'lease_area_query',
  fields: { location: BANDA, question: 'Is it leased?' },
});

const paths = [
  '/users',
  '/leases',
  '/vehicles',
  `/stock-entries?ownerId=${lessee.id}`,
  `/permits/${permit.id}`,
  `/alerts/${alerts[0].id}`,
  `/orders/${order.id}`,
  '/complaints',
  '/applications',
  '/audit',
];
const { db } = server.services.store;
const expected = {
  token: admin.token,
  qr: permit.qrPayload,
  photoUrl,
  answers: {},
  rows: {},
};
for (const path of paths) expected.answers[path] = await admin.get(path);
for (const table of await tablesOf(db))
  expected.rows[table] = await countOf(db, table);
const name = join(import.meta.dirname, `format-${await formatOf(db)}`);
await server.close();

const params = {
  [constants.BROTLI_PARAM_QUALITY]: 9,
  [constants.BROTLI_PARAM_LGWIN]: 24,
};
const tar = execFileSync('tar', ['-c', '-C', dataDir, '.'], { maxBuffer: 1e9 });
await writeFile(`${name}.tar.br`, brotliCompressSync(tar, { params }));
await writeFile(`${name}.json`, JSON.stringify(expected));
await remove();
