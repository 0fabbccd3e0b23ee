import { formOf, photo } from '../harness/forms';
import {
  BANDA,
  KANPUR,
  PASSWORD,
  permitFrom,
  squareAround,
} from '../harness/people';
import { APPLICATION } from './world';

const STATE = ['directorate', 'admin'];
const BANDA_UP = ['officer', ...STATE];
const OFFICERS = ['otherOfficer', ...BANDA_UP];
const LESSEES = ['lessee', 'otherLessee'];
const STOCKISTS = ['stockist', 'otherStockist'];
const SELLERS = [...LESSEES, ...STOCKISTS];
const CARRIERS = ['carrier', 'otherCarrier'];
const BUYERS = ['citizen', 'otherCitizen', 'farmer', 'department'];
const TRADERS = [...BUYERS, ...SELLERS, ...CARRIERS];
const ACTIVE = [...TRADERS, ...OFFICERS];
const USERS = ['newcomer', 'pending', ...ACTIVE];
const SIGNED_IN = ['suspended', ...USERS];
export const EVERYONE = ['anyone', 'gate', ...SIGNED_IN];

/** Who may find each record's id in any answer at all. */
export const SEEN_BY = {
  user: BANDA_UP,
  file: ['citizen', ...BANDA_UP],
  lease: ['lessee', 'stockist', 'carrier', ...OFFICERS],
  stockyard: ['stockist', ...BANDA_UP],
  permit: ['lessee', 'stockist', 'carrier', ...OFFICERS],
  checkpoint: BANDA_UP,
  alert: BANDA_UP,
  order: ['citizen', 'lessee', ...STATE],
  complaint: ['citizen', ...BANDA_UP],
  application: ['citizen', ...BANDA_UP],
};

const reason = { reason: 'A reason' };
const note = { note: 'A note' };
const credentials = { mobile: '8000000001', password: PASSWORD };
const lease = {
  leaseNo: 'X/1',
  mineral: 'sand',
  boundary: squareAround(BANDA),
  validTo: '2099-01-01',
  annualCapTonnes: 10,
};
const stockyard = { licenceNo: 'X/2', location: KANPUR, validTo: '2099-01-01' };
const vehicle = { regNo: 'UP11X1', capacityTonnes: 20, tareTonnes: 9 };
const sighting = {
  vehicleRegNo: 'UP11X2',
  weightTonnes: 20,
  location: BANDA,
  capturedAt: '2027-01-01 10:00',
};
const pillars = Buffer.from('25.47 80.33\n25.47 80.34\n25.48 80.34');
const ofLessee = ({ who }) => ({ ownerId: who.lessee.id });

/**
 * Every route: who gets through, the record that `:id` names, and a sound query
 * or body. Routes are tried in this order, so what ends a record comes last.
 */
export const MATRIX = {
  'GET /openapi.json': [EVERYONE],
  'GET /health': [EVERYONE],
  'GET /home': [ACTIVE],
  'GET /me': [SIGNED_IN],
  'GET /users': [OFFICERS],
  'GET /users/:id': [BANDA_UP, 'user'],
  'GET /receivers': [SELLERS, null, { q: 'Test' }],
  'GET /audit': [STATE],
  'GET /files/:id': [SEEN_BY.file, 'file'],
  'GET /leases': [USERS],
  'GET /leases/:id': [['lessee', ...BANDA_UP], 'lease'],
  'GET /leases/:id/overlaps': [STATE, 'lease'],
  'GET /stockyards': [USERS],
  'GET /stockyards/:id': [SEEN_BY.stockyard, 'stockyard'],
  'GET /site-requests': [STATE],
  'GET /vehicles': [USERS],
  'GET /vehicles/search': [SELLERS, null, { q: 'UP90' }],
  'GET /vehicles/:id': [['carrier', ...OFFICERS], 'vehicle'],
  'GET /stock': [['lessee', ...BANDA_UP], null, ofLessee],
  'GET /stock-entries': [['lessee', ...BANDA_UP], null, ofLessee],
  'GET /stock-entries.csv': [['lessee', ...BANDA_UP], null, ofLessee],
  'GET /permits': [ACTIVE],
  'GET /permits/suggestions': [SELLERS],
  'GET /permits/:id': [SEEN_BY.permit, 'permit'],
  'GET /permits/:id/pdf': [SEEN_BY.permit, 'permit'],
  'GET /permits/verify': [
    [...CARRIERS, ...OFFICERS],
    null,
    ({ permitNumber }) => ({ number: permitNumber }),
  ],
  'GET /checkpoints': [OFFICERS],
  'GET /checkpoints/:id': [BANDA_UP, 'checkpoint'],
  'GET /checkpoint-events': [OFFICERS, null, { vehicle: 'MP19HA1234' }],
  'GET /checkpoint-events/needs-plate': [OFFICERS],
  'GET /checkpoint-events/:id': [BANDA_UP, 'event'],
  'GET /alerts': [OFFICERS],
  'GET /alerts/by-plate': [OFFICERS],
  'GET /alerts/counts': [OFFICERS],
  'GET /alerts/:id': [BANDA_UP, 'alert'],
  'GET /watch-list': [OFFICERS],
  'GET /offers': [ACTIVE],
  'GET /offers/:id': [ACTIVE, 'offer'],
  'GET /orders': [[...TRADERS, ...STATE]],
  'GET /orders/:id': [SEEN_BY.order, 'order'],
  'GET /orders/:id/vehicles': [['lessee'], 'order'],
  'GET /jobs': [CARRIERS, null, BANDA],
  'GET /complaints': [ACTIVE],
  'GET /complaints/:id': [SEEN_BY.complaint, 'complaint'],
  'GET /applications': [ACTIVE],
  'GET /applications/:id': [SEEN_BY.application, 'application'],
  'GET /reports/permits': [STATE],
  'GET /reports/permits.csv': [STATE],
  'GET /reports/caps': [STATE],
  'GET /reports/caps.csv': [STATE],
  'GET /reports/alerts': [STATE],
  'GET /reports/alerts.csv': [STATE],

  'POST /auth/setup': [
    EVERYONE,
    null,
    { ...credentials, code: '1', name: 'Name' },
  ],
  'POST /auth/sign-up': [EVERYONE, null, credentials],
  'POST /auth/sign-in': [EVERYONE, null, credentials],
  'POST /auth/reset-password': [EVERYONE, null, { ...credentials, code: '1' }],
  'POST /me': [
    USERS,
    null,
    { name: 'Name', notifications: { alerts: 'high' } },
  ],
  'POST /me/password': [
    USERS,
    null,
    { currentPassword: PASSWORD, newPassword: PASSWORD },
  ],
  'POST /files': [USERS, null, async () => formOf({ file: await photo() })],
  'POST /leases/boundary': [USERS, null, () => formOf({ file: pillars })],
  'POST /users/:id/reset-code': [BANDA_UP, 'user'],
  'POST /users/:id/reject': [STATE, 'registration', reason],
  'POST /users/:id/approve': [STATE, 'registration'],
  'POST /users/:id/suspend': [STATE, 'user', reason],
  'POST /users/:id/role': [
    ['admin'],
    'user',
    { role: 'farmer', district: 'Banda' },
  ],
  'POST /site-requests/:id/approve': [STATE, 'siteRequest'],
  'POST /site-requests/:id/reject': [STATE, 'siteRequest', reason],
  'POST /leases': [LESSEES, null, lease],
  'POST /leases/:id': [['lessee'], 'lease', lease],
  'POST /stockyards': [STOCKISTS, null, stockyard],
  'POST /stockyards/:id': [['stockist'], 'stockyard', stockyard],
  'POST /stock-entries': [
    ['lessee', ...STATE],
    null,
    world => ({
      kind: 'adjustment',
      mineral: 'sand',
      qtyTonnes: -1,
      ...reason,
      ...ofLessee(world),
    }),
  ],
  'POST /permits': [
    SELLERS,
    null,
    ({ who }) => permitFrom(who.lessee, who.otherCarrier.vehicle),
  ],
  'POST /permits/:id/cancel': [['lessee'], 'permit'],
  'POST /permits/:id/unload': [['carrier'], 'permit'],
  'POST /permits/:id/deliver': [['stockist'], 'permit', { qtyTonnes: 19 }],
  'POST /permits/:id/void': [BANDA_UP, 'permit', reason],
  'POST /checkpoint-events': [['gate'], null, sighting],
  'POST /checkpoint-events/batch': [['gate'], null, { events: [sighting] }],
  'POST /checkpoints': [
    BANDA_UP,
    null,
    { name: 'Gate', district: 'Banda', location: BANDA },
  ],
  'POST /checkpoints/:id/rotate-key': [BANDA_UP, 'checkpoint'],
  'POST /checkpoints/:id/retire': [BANDA_UP, 'checkpoint'],
  'POST /checkpoint-events/:id/plate': [
    BANDA_UP,
    'event',
    { vehicleRegNo: 'MP19HA1235' },
  ],
  'POST /checkpoint-events/:id/dismiss': [BANDA_UP, 'event'],
  'POST /alerts/:id/block-vehicle': [BANDA_UP, 'alert', note],
  'POST /alerts/:id/acknowledge': [BANDA_UP, 'alert', note],
  'POST /alerts/:id/resolve': [BANDA_UP, 'alert', note],
  'POST /alerts/:id/escalate': [BANDA_UP, 'alert', note],
  'POST /alerts/resolve': [
    OFFICERS,
    null,
    ({ ids }) => ({ ids: [ids.alert], ...note }),
  ],
  'POST /offers': [
    SELLERS,
    null,
    { mineral: 'sand', pricePerTonne: 800, availableTonnes: 5 },
  ],
  'POST /orders': [
    BUYERS,
    null,
    ({ ids }) => ({ offerId: ids.offer, qtyTonnes: 1, deliveryPoint: KANPUR }),
  ],
  'POST /offers/:id': [['lessee'], 'offer', { pricePerTonne: 900 }],
  'POST /orders/:id/pay': [['citizen'], 'order', { outcome: 'paid' }],
  'POST /payments/confirm': [
    [],
    null,
    ({ ids }) => ({
      orderId: ids.order,
      reference: 'r',
      amountPaise: 1,
      status: 'paid',
    }),
  ],
  'POST /orders/:id/accept': [['lessee'], 'order'],
  'POST /orders/:id/cancel': [SEEN_BY.order, 'order'],
  'POST /jobs/:id/release': [['carrier'], 'job'],
  'POST /jobs/:id/accept': [CARRIERS, 'job'],
  'POST /complaints': [
    TRADERS,
    null,
    { text: 'Digging at night', location: BANDA, photos: [] },
  ],
  'POST /complaints/:id/act': [BANDA_UP, 'complaint', note],
  'POST /complaints/:id/close': [BANDA_UP, 'complaint', note],
  'POST /complaints/:id/transfer': [
    BANDA_UP,
    'complaint',
    { district: 'Mahoba' },
  ],
  'POST /applications': [TRADERS, null, APPLICATION],
  'POST /applications/:id/review': [BANDA_UP, 'application'],
  'POST /applications/:id/approve': [
    BANDA_UP,
    'application',
    { remarks: 'It is not' },
  ],
  'POST /applications/:id/reject': [
    BANDA_UP,
    'application',
    { remarks: 'Unclear' },
  ],
  'POST /vehicles': [CARRIERS, null, vehicle],
  'POST /vehicles/:id': [['carrier'], 'vehicle', vehicle],
  'POST /vehicles/:id/check': [OFFICERS, 'vehicle'],
  'POST /vehicles/:id/block': [OFFICERS, 'vehicle', reason],
  'POST /vehicles/:id/unblock': [OFFICERS, 'vehicle', reason],
  'POST /vehicles/:id/move': [
    OFFICERS,
    'vehicle',
    ({ who }) => ({ transporterId: who.otherCarrier.id, ...reason }),
  ],
  'POST /me/role-registration': [
    USERS,
    null,
    {
      role: 'lessee',
      name: 'Name',
      district: 'Banda',
      lease: { ...lease, leaseNo: 'X/3' },
      documents: [{ kind: 'other', number: '1' }],
    },
  ],
  'POST /auth/sign-out': [SIGNED_IN],
};

/** The route's sound request: `send(person, input?, id?)` and its `input`. */
export async function requestFor(route, world) {
  const [method, url] = route.split(' ');
  const [, record, sample] = MATRIX[route];
  const input = await (typeof sample === 'function' ? sample(world) : sample);
  return {
    input,
    send: (person, given = input, id = world.ids[record]) =>
      world.who[person].try[method.toLowerCase()](
        url.replace(':id', id),
        given
      ),
  };
}
