import { openDemo } from '../../server/src/demo/demo';
import { loadDemo } from '../../server/src/demo/savedDemo';
import { demoSignIn } from '../../server/src/demo/signIn';
import { caller, inProcess } from '../../server/test/harness/caller';
import { emptyStore } from '../../server/test/harness/database';
import { BANDA, PASSWORD } from '../../server/test/harness/people';

/** Who in the demo's cast has each role. */
export const PART_OF = {
  citizen: 'citizen',
  farmer: 'farmer',
  department: 'department',
  lessee: 'lessee',
  stockist: 'stockist',
  transporter: 'transporter',
  district_officer: 'officer',
  directorate_officer: 'directorate',
  directorate_admin: 'admin',
};

/** An order, as far as a permit on the road. */
async function trade(buyer, seller, transporter, vehicleRegNo) {
  const [offer] = (await seller.get('/offers', { mine: true })).items;
  const { id } = await buyer.post('/orders', {
    offerId: offer.id,
    qtyTonnes: 5,
    deliveryPoint: BANDA,
    deliveryAddress: 'Civil Lines, Banda',
  });
  await buyer.post(`/orders/${id}/pay`);
  await seller.post(`/orders/${id}/accept`);
  await transporter.post(`/jobs/${id}/accept`);
  await seller.post('/permits', {
    type: offer.mineral === 'sand' ? 'eMM11' : 'eFormC',
    sourceId: seller.siteId,
    mineral: offer.mineral,
    qtyTonnes: 5,
    vehicleRegNo,
    destination: 'Civil Lines, Banda',
    destPoint: BANDA,
    validityHours: 12,
    orderId: id,
  });
}

/** So that every role has a record of its own behind each detail screen. */
async function giveRecords(people) {
  const { citizen, farmer, department, lessee, stockist, transporter } = people;
  await trade(citizen, lessee, transporter, 'UP90DM0002');
  await trade(farmer, lessee, transporter, 'UP90DM0003');
  await trade(department, stockist, transporter, 'UP90DM0004');
  for (const person of [citizen, department, lessee, stockist, transporter]) {
    await person.post('/complaints', {
      text: 'An excavator digs outside the marked area.',
      location: BANDA,
      photos: [],
    });
  }
  for (const person of [farmer, department, lessee, stockist, transporter]) {
    await person.post('/applications', {
      serviceType: 'lease_area_query',
      fields: { location: BANDA, question: 'Who holds the lease here?' },
    });
  }
}

/** The demo server, with a caller for each of its cast in `people`. */
export async function openScene() {
  const store = await emptyStore({ embedded: true });
  const server = await openDemo({ ...store, logger: { level: 'error' } });
  const send = inProcess(server.app);
  const people: Record<string, Person> = {};
  const { cast } = await loadDemo(store.dataDir);
  for (const [part, member] of Object.entries(cast)) {
    const { token } = await demoSignIn(server.app, server.services, member.id);
    people[part] = { ...member, ...caller(send, token) };
  }
  await giveRecords(people);

  let lastMobile = 9_000_000_000;
  return {
    people,
    address: await server.app.listen({ host: '127.0.0.1', port: 0 }),
    /** Signs someone up, and registers them if a role is given. */
    async newcomer(role?) {
      const { token, user } = await caller(send).post('/auth/sign-up', {
        mobile: String(++lastMobile),
        password: PASSWORD,
      });
      const person = { id: user.id, ...caller(send, token) };
      const details = { role, name: 'Demo newcomer', district: 'Banda' };
      if (role) await person.post('/me/role-registration', details);
      return person;
    },
    close: () => server.close().then(store.remove),
  };
}

type Person = ReturnType<typeof caller> & { id: string; siteId?: string };

/** By the part of a path that comes before its id: the list that holds one. */
const LISTS = {
  'more/vehicles': '/vehicles',
  'more/gates': '/checkpoints',
  'services/applications': '/applications',
  complaints: '/complaints',
  permits: '/permits',
  alerts: '/alerts',
  market: '/offers',
  orders: '/orders',
};

/** A screen's path, filled with a record that this role can open. */
export async function urlOf(path, role, people) {
  const person = people[PART_OF[role]];
  const owner = person.siteId ? person : people.lessee;
  if (path === 'stock' && role.match(/officer|admin/)) {
    return `/stock?ownerId=${owner.id}`;
  }
  const kind = role === 'stockist' ? 'stockyard' : 'lease';
  const [, before] = path.match(/^(.*)\/:\w+/) ?? [];
  let id = before?.startsWith('more/site') ? owner.siteId : owner.id;
  if (before in LISTS) {
    const query = before === 'market' && person.siteId ? { mine: true } : {};
    id = (await person.get(LISTS[before], query)).items[0].id;
  }
  return `/${path.replace(':kind', kind).replace(/:\w+/, id)}`;
}
