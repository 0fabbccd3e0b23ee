import {
  blankValues,
  limitsExceeded,
  permitOf,
  valuesLike,
} from '../../../src/screens/permits/issue/issueValues';

const yard = { id: 'yard', number: 'S-1', location: { lat: 25.6, lng: 80.34 } };
const lease = { ...yard, id: 'lease', lease: { mineral: 'morrum' } };
const kanpur = { name: 'Kanpur', point: { lat: 26.45, lng: 80.33 } };
const stock = (mineral, qtyTonnes) => ({ mineral, qtyTonnes });
const filled = (source, values) => ({
  ...blankValues(source, [stock('sand', 5)]),
  vehicleRegNo: 'UP 90 AT 0001',
  qtyTonnes: '१२.५',
  destination: kanpur,
  validityHours: '8',
  ...values,
});

test('a mineral is chosen only when it is the only one in stock', () => {
  expect(blankValues(yard, [stock('sand', 0), stock('gitti', 3)]).mineral).toBe(
    'gitti'
  );
  expect(
    blankValues(yard, [stock('sand', 1), stock('gitti', 3)]).mineral
  ).toBeNull();
});

test("a lease's permit is an eMM11 for that lease's mineral", () => {
  expect(permitOf(filled(lease, { address: ' Gate 2 ' }), lease)).toMatchObject(
    {
      type: 'eMM11',
      mineral: 'morrum',
      qtyTonnes: 12.5,
      destination: 'Gate 2, Kanpur',
    }
  );
});

test('what was typed for an ISTP is not sent with another type', () => {
  const sent = type =>
    permitOf(filled(yard, { type, otherState: 'Bihar' }), yard).otherState;
  expect([sent('ISTP'), sent('eFormC')]).toEqual(['Bihar', undefined]);
});

test('"Issue another" keeps the trip, but not what belongs to one truck', () => {
  const permit = {
    ...permitOf(
      filled(yard, {
        type: 'ISTP',
        otherPassNo: 'MP-1',
        endsPreviousTrip: true,
      }),
      yard
    ),
    loadingPoint: yard.location,
    issuedAt: '2027-01-06T08:00:00Z',
    validUntil: '2027-01-06T16:00:00Z',
  };
  const next = { ...blankValues(yard, []), ...valuesLike(permit, yard) };
  expect(next).toMatchObject({
    type: 'ISTP',
    mineral: 'sand',
    qtyTonnes: '12.5',
    destination: kanpur,
    validityHours: '8',
    loadingPoint: null,
    vehicleRegNo: '',
    otherPassNo: '',
    endsPreviousTrip: false,
  });
  const pit = { lat: 25.61, lng: 80.35 };
  expect(
    valuesLike({ ...permit, loadingPoint: pit }, yard).loadingPoint.point
  ).toEqual(pit);
});

test.each([
  [0.3, []],
  [0.301, ['stock']],
  [26, ['stock', 'capacity']],
  [NaN, []],
])('%d t exceeds %j, to the kilogram', (tonnes, exceeded) => {
  expect(
    limitsExceeded(tonnes, { stock: 0.7 - 0.4, capacity: 25, cap: undefined })
  ).toEqual(exceeded);
});
