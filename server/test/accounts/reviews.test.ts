import { expect, it } from 'vitest';
import { useServer } from '../harness/server';

const server = useServer();
const reason = { reason: 'The papers are unreadable' };

async function suspendAndReinstate({ id }) {
  const { admin } = server.people;
  await admin.post(`/users/${id}/suspend`, reason);
  await admin.post(`/users/${id}/approve`);
  return admin.get(`/users/${id}`);
}

it('returns a reinstated applicant to the queue, with nothing approved', async () => {
  const { admin, lessee, transporter } = server.people;
  const [miner, carrier] = [
    await lessee({ pending: true }),
    await transporter({ pending: true }),
  ];
  expect(await suspendAndReinstate(miner)).toMatchObject({
    status: 'pending',
    documents: [{ verified: false }],
    leases: [{ usable: false }],
  });
  expect(await suspendAndReinstate(carrier)).toMatchObject({
    status: 'pending',
    vehicles: [{ checked: false }],
  });
  expect((await admin.get('/users', { awaiting: true })).items).toHaveLength(2);
  await admin.post(`/users/${miner.id}/approve`);
  expect(await admin.get(`/users/${miner.id}`)).toMatchObject({
    status: 'active',
    leases: [{ usable: true }],
  });
});

it.each([
  ['newcomer', 'pending'],
  ['citizen', 'active'],
  ['department', 'active'],
  ['officer', 'active'],
])('reinstates a %s as %s', async (who, status) => {
  expect(await suspendAndReinstate(await server.people[who]())).toMatchObject({
    status,
    statusReason: null,
  });
});

it.each([{ capacityTonnes: 40 }, { tareTonnes: 15 }, { class: 'trailer' }])(
  'does not mark an RC checked after its owner slips in %o',
  async edit => {
    const { admin, transporter } = server.people;
    const owner = await transporter();
    const path = `/vehicles/${(await owner.addTruck()).id}`;
    const seen = await admin.get(path);
    const edited = await owner.post(path, edit);
    await expect(admin.post(`${path}/check`, seen)).rejects.toThrow(
      'changed_since_seen'
    );
    expect((await admin.get(path)).checked).toBe(false);
    expect((await admin.post(`${path}/check`, edited)).checked).toBe(true);
  }
);

it.each([
  ['renamed', who => who.post('/me', { name: 'Someone else' })],
  [
    'refused and sent again',
    async who => {
      await server.people.admin.post(`/users/${who.id}/reject`, reason);
      await who.post('/me/role-registration', {
        ...who.user,
        vehicle: { regNo: who.vehicle.regNo, capacityTonnes: 55 },
      });
    },
  ],
  [
    'suspended',
    who => server.people.admin.post(`/users/${who.id}/suspend`, reason),
  ],
])(
  'does not approve a registration that was %s since it was read',
  async (_, change) => {
    const { admin, transporter } = server.people;
    const who = await transporter({ pending: true });
    const path = `/users/${who.id}`;
    const approve = ({ version }) =>
      admin.try.post(`${path}/approve`, { version });
    const seen = await admin.get(path);
    await change(who);
    expect((await approve(seen)).body.code).toBe('changed_since_seen');
    expect((await approve(await admin.get(path))).status).toBe(200);
  }
);
