import { caller } from './caller';

export const PASSWORD = 'correct horse';
export const BANDA = { lat: 25.476, lng: 80.339 };
export const KANPUR = { lat: 26.45, lng: 80.33 };

/** A square of about 100 ha. */
export const squareAround = ({ lat, lng }, half = 0.005) => ({
  type: 'Polygon',
  coordinates: [
    [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
      [-1, -1],
    ].map(([x, y]) => [lng + x * half, lat + y * half]),
  ],
});

/**
 * Makes people through the API, each a `caller` with `id`, `mobile` and `user`.
 * All are in Banda and approved, unless `district` or `pending` says otherwise.
 */
export async function population(send, setupCode) {
  let count = 0;
  const next = () => ++count;
  const nextMobile = () => String(9_000_000_000 + next());
  const nextPlate = () => `UP90AT${String(next()).padStart(4, '0')}`;
  const anyone = caller(send);
  const person = ({ token, user }) => ({
    ...caller(send, token),
    id: user.id,
    mobile: user.mobile,
    user,
  });

  const admin = person(
    await anyone.post('/auth/setup', {
      code: setupCode,
      name: 'Test admin',
      mobile: nextMobile(),
      password: PASSWORD,
    })
  );

  const newcomer = async () =>
    person(
      await anyone.post('/auth/sign-up', {
        mobile: nextMobile(),
        password: PASSWORD,
      })
    );

  async function registered(role, { pending = false, ...details } = {}) {
    const who = await newcomer();
    who.user = await who.post('/me/role-registration', {
      role,
      name: `Test ${role} ${count}`,
      district: 'Banda',
      ...details,
    });
    if (who.user.status === 'pending' && !pending) {
      who.user = await admin.post(`/users/${who.id}/approve`);
    }
    return who;
  }

  async function granted(role, district) {
    const who = await registered('citizen', {
      name: `Test ${role} ${count}`,
      district,
    });
    who.user = await admin.post(`/users/${who.id}/role`, { role, district });
    return who;
  }

  /** Has `site`, and an opening stock of `tonnes` of sand if given. */
  async function seller(role, path, { tonnes, ...details }) {
    const who = await registered(role, details);
    if (tonnes) {
      await who.post('/stock-entries', {
        kind: 'opening',
        mineral: 'sand',
        qtyTonnes: tonnes,
      });
    }
    return { ...who, site: (await who.get(path)).items[0] };
  }

  async function transporter({ vehicle = {}, ...details } = {}) {
    const truck = overrides => ({
      regNo: nextPlate(),
      capacityTonnes: 25,
      ...overrides,
    });
    const who = await registered('transporter', {
      vehicle: truck(vehicle),
      ...details,
    });
    return {
      ...who,
      vehicle: (await who.get('/vehicles')).items[0],
      addTruck: (overrides = {}) => who.post('/vehicles', truck(overrides)),
    };
  }

  return {
    anyone,
    admin,
    newcomer,
    transporter,
    citizen: (details?) => registered('citizen', details),
    farmer: (details?) => registered('farmer', details),
    department: (details?) => registered('department', details),
    officer: (district = 'Banda') => granted('district_officer', district),
    directorate: () => granted('directorate_officer', 'Lucknow'),
    lessee: ({ lease = {}, ...details } = {}) =>
      seller('lessee', '/leases', {
        lease: {
          leaseNo: `L-${next()}`,
          mineral: 'sand',
          boundary: squareAround(BANDA),
          validTo: '2099-12-31',
          annualCapTonnes: 1_000_000,
          ...lease,
        },
        ...details,
      }),
    stockist: ({ stockyard = {}, ...details } = {}) =>
      seller('stockist', '/stockyards', {
        stockyard: {
          licenceNo: `S-${next()}`,
          location: { lat: 25.6, lng: 80.34 },
          validTo: '2099-12-31',
          ...stockyard,
        },
        ...details,
      }),
  };
}

/** The body that issues 20 t of sand to Kanpur, good for 12 h. */
export const permitFrom = (issuer, vehicle, overrides = {}) => ({
  type: issuer.user.role === 'lessee' ? 'eMM11' : 'eFormC',
  sourceId: issuer.site.id,
  mineral: 'sand',
  qtyTonnes: 20,
  vehicleId: vehicle.id,
  destination: 'Kanpur',
  destPoint: KANPUR,
  validityHours: 12,
  ...overrides,
});
