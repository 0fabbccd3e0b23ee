import { DISTRICTS } from '@mining-permits/contract/districts';
import { HOUR_MS } from '@mining-permits/contract/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { permitPdf } from '../../src/permits/pdf/sheet';
import { permitFrom } from '../harness/people';
import { pagesOf, qrCodesIn } from '../harness/pictures';
import { useServer } from '../harness/server';
import { useCast } from './cast';

const server = useServer();
const cast = useCast(server);

async function printed(permit, who = cast.lessee) {
  const { status, headers, bytes } = await who.try.get(
    `/permits/${permit.id}/pdf`
  );
  expect([status, headers['content-type']]).toEqual([200, 'application/pdf']);
  const pages = await pagesOf(bytes);
  expect(pages).toHaveLength(1);
  return pages[0];
}

test('the QR scans from the rendered page, and verifies', async () => {
  const permit = await cast.issue();
  const { text, png } = await printed(permit, cast.carrier);
  for (const words of [
    permit.number,
    'Kanpur',
    '20 t',
    'Good for one trip',
    'वाहन',
  ]) {
    expect(text).toContain(words);
  }
  const [qr] = await qrCodesIn(png);
  expect(await cast.officer.get('/permits/verify', { qr })).toMatchObject({
    result: 'valid',
    permit: { id: permit.id },
  });
});

test('the longest names, in mixed scripts, stay whole on one page', async () => {
  const long = (words, length) => words.repeat(20).slice(0, length - 3) + 'END';
  const name = long('M/sश्रीकृष्ण ट्रेडर्स(Pvt) ', 120);
  const issuer = await server.people.stockist({ name, tonnes: 20 });
  const receiver = await server.people.department({
    name: long('W', 23).repeat(5),
  });
  const permit = await issuer.post(
    '/permits',
    permitFrom(issuer, await cast.carrier.addTruck(), {
      type: 'ISTP',
      receiverId: receiver.id,
      destination: long('NH-27,निर्माण स्थल\nद्वितीय ', 200),
      otherState: 'मध्य प्रदेश',
      otherPassNo: long('MP/२०२७/', 60),
    })
  );
  const { text, png } = await printed(permit, issuer);
  expect(text.replace(/\s/g, '').match(/END/g).length).toBeGreaterThanOrEqual(
    8
  );
  expect(await qrCodesIn(png)).toEqual([permit.qrPayload]);
});

test('any Devanagari or stray character can be drawn', async () => {
  const permit = await cast.issue();
  const letter = fc
    .integer({ min: 0x900, max: 0x97f })
    .map(code => String.fromCharCode(code));
  const unit = fc.oneof(
    { arbitrary: letter, weight: 8 },
    fc.constantFrom('्', ' ', '\u200d', 'a', '😀', 'ع')
  );
  const names = fc.sample(fc.string({ unit, minLength: 150, maxLength: 200 }), {
    seed: 1,
    numRuns: 6,
  });
  for (const destination of [
    ...names,
    DISTRICTS.map(({ hi }) => hi).join(' '),
  ]) {
    const pdf = await permitPdf({ ...permit, destination }, new Date());
    expect(pdf.subarray(0, 5).toString()).toBe('%PDF-');
  }
});

test('a permit that is no longer good says why', async () => {
  const [cancelled, unloaded, expired] = [
    await cast.issue(),
    await cast.issue(),
    await cast.issue({ validityHours: 1 }),
  ];
  await cast.lessee.post(`/permits/${cancelled.id}/cancel`);
  await cast.carrier.post(`/permits/${unloaded.id}/unload`);
  server.clock.advance(HOUR_MS);
  expect((await printed(cancelled)).text).toContain('CANCELLED');
  expect((await printed(unloaded)).text).toContain('TRIP ENDED');
  expect((await printed(expired)).text).toContain('EXPIRED');
});

test('it is closed to a stranger, and printing is not a scan', async () => {
  const permit = await cast.issue();
  expect(
    (await cast.stockist.try.get(`/permits/${permit.id}/pdf`)).status
  ).toBe(404);
  await printed(permit, cast.officer);
  expect((await cast.lessee.get(`/permits/${permit.id}`)).state).toBe('issued');
});
