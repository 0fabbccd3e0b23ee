import { beforeAll, expect, it } from 'vitest';
import { useServer } from '../harness/server';
import { useGates } from './gates';

const server = useServer({ startAt: '2030-03-01T12:00:00+05:30' });
const cast = useGates(server);
const raised = {};
const idsOf = page => page.items.map(({ id }) => id);
const raise = async (plate = cast.stray(), more = {}, gate = cast.gate) => {
  cast.wait(11);
  return (await gate.send(plate, more)).alerts[0];
};

beforeAll(async () => {
  const [permit, ended] = [await cast.issue(), await cast.issue()];
  await cast.carrier.post(`/permits/${ended.id}/unload`);
  raised.older = await raise('RJ14GA0007');
  raised.newer = await raise('RJ14GA0007');
  raised.overload = await raise(permit.vehicleRegNo, { weightTonnes: 30 });
  raised.hinted = await raise(ended.vehicleRegNo);
  raised.low = await raise(permit.vehicleRegNo, {
    location: { lat: 25.8, lng: 80.45 },
  });
  raised.elsewhere = await raise(
    undefined,
    {},
    await cast.addGate({ district: 'Hamirpur' })
  );
});

it('orders by severity, then unhinted, then newest, on one page or many', async () => {
  const expected = ['overload', 'newer', 'older', 'hinted', 'low'].map(
    name => raised[name].id
  );
  expect(idsOf(await cast.officer.get('/alerts'))).toEqual(expected);
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await cast.officer.get('/alerts', { limit: 2, cursor });
    paged.push(...idsOf(page));
    cursor = page.nextCursor;
  }
  expect(paged).toEqual(expected);
});

it('filters, counts and groups', async () => {
  const get = (path, query) => cast.officer.get(`/alerts${path}`, query);
  expect(idsOf(await get('', { severity: 'LOW' }))).toEqual([raised.low.id]);
  expect(
    idsOf(await get('', { kind: 'overload', state: 'unresolved' }))
  ).toEqual([raised.overload.id]);
  for (const vehicle of ['rj 14 ga 7', '14-ga']) {
    expect(idsOf(await get('', { vehicle }))).toEqual([
      raised.newer.id,
      raised.older.id,
    ]);
  }
  expect(await get('/counts', { severity: 'high' })).toMatchObject({
    total: 4,
    severity: { high: 4, low: 1 },
    kind: { no_permit: 3, overload: 1, route_deviation: 0 },
    state: { open: 4, resolved: 0 },
  });
  expect(
    (await get('/by-plate', { kind: 'no_permit' })).items.map(
      group => group.count
    )
  ).toEqual([2, 1]);
});

it("shows a district's alerts to its own officers and the directorate alone", async () => {
  const { id, eventId } = raised.elsewhere;
  expect(
    idsOf(await cast.officer.get('/alerts', { district: 'Hamirpur' }))
  ).toEqual([]);
  expect((await cast.officer.try.get(`/alerts/${id}`)).status).toBe(404);
  expect(
    (await cast.officer.try.get(`/checkpoint-events/${eventId}`)).status
  ).toBe(404);
  expect(
    (await cast.officer.try.post(`/alerts/${id}/acknowledge`)).status
  ).toBe(404);
  const history = await cast.officer.get('/checkpoint-events', {
    vehicle: raised.elsewhere.vehicleRegNo,
  });
  expect(history.items).toMatchObject([{ id: eventId, alerts: [] }]);
  expect(
    idsOf(await server.people.admin.get('/alerts', { district: 'hamirpur' }))
  ).toEqual([id]);
});

it('gives the evidence, permit and lease in the reader’s language', async () => {
  const detail = await cast.officer.get(`/alerts/${raised.overload.id}`);
  expect(detail).toMatchObject({
    evidence: {
      message: 'Weighed 30 t on a permit for 20 t; the limit is 21 t.',
    },
    permit: { qtyTonnes: 20 },
    boundary: cast.lessee.site.boundary,
    actions: [
      'acknowledge',
      'escalate',
      'resolve',
      'correct_plate',
      'block_vehicle',
    ],
  });
  const hindi = await cast.officer.get(`/alerts/${detail.id}`, undefined, {
    'accept-language': 'hi',
  });
  expect(hindi.evidence.message).toContain('टन');
});

it('tells the second of two officers who was first', async () => {
  const [{ id }, colleague] = [await raise(), await server.people.officer()];
  const officers = [cast.officer, colleague];
  const answers = await Promise.all(
    officers.map(who => who.try.post(`/alerts/${id}/acknowledge`))
  );
  const first = answers.findIndex(({ status }) => status === 200);
  expect(answers[1 - first].body.message).toBe(
    `${officers[first].user.name} has already acknowledged this alert`
  );
});

it('leaves an escalated alert to the directorate, with each step on its timeline', async () => {
  const { id } = raised.overload;
  const act = async (who, step, note?) =>
    (await who.try.post(`/alerts/${id}/${step}`, { note })).body;
  await act(cast.officer, 'block-vehicle', 'Held at the gate');
  await act(cast.officer, 'escalate');
  expect((await act(cast.officer, 'resolve', 'Done')).code).toBe(
    'alert_for_directorate'
  );
  expect((await act(server.people.admin, 'resolve', ' ')).field).toBe('note');
  expect(await act(server.people.admin, 'resolve', 'Fined')).toMatchObject({
    state: 'resolved',
    note: 'Fined',
  });
  const { timeline, vehicle } = await cast.officer.get(`/alerts/${id}`);
  expect(timeline.map(step => step.kind)).toEqual([
    'raised',
    'vehicle_blocked',
    'escalated',
    'resolved',
  ]);
  expect(vehicle.blocked).toBe(true);
});

it('resolves a selection with one note, and names what it skipped', async () => {
  const ids = ['older', 'newer', 'overload', 'elsewhere'].map(
    name => raised[name].id
  );
  const { resolved, skipped } = await cast.officer.post('/alerts/resolve', {
    ids,
    note: 'Seized',
  });
  expect([resolved, skipped.map(({ code }) => code).sort()]).toEqual([
    2,
    ['alert_resolved', 'not_found'],
  ]);
});

it('searches and counts when a plate search matches thousands', async () => {
  const gate = await cast.addGate({ district: 'Agra' });
  for (let batch = 0; batch < 5; batch++) {
    const events = Array.from({ length: 500 }, (_, n) => ({
      vehicleRegNo: `HR55X${1000 + batch * 500 + n}`,
    }));
    await gate.line.post('/checkpoint-events/batch', { events });
  }
  const { admin } = server.people;
  expect(
    (await admin.get('/alerts', { vehicle: 'hr55', limit: 2 })).items.map(
      alert => alert.vehicleRegNo
    )
  ).toEqual(['HR55X3499', 'HR55X3498']);
  expect((await admin.get('/alerts/counts', { vehicle: 'hr55' })).total).toBe(
    1000
  );
});
