import { districtNamed } from '@mining-permits/contract/districts';
import { formatPlate } from '@mining-permits/contract/plates';
import { permitFrom } from '../../server/test/harness/people';

/** On the way from the lease in Banda to Kanpur. */
const ON_ROUTE = { lat: 25.6, lng: 80.34 };

/** A district of the test's own: its officer, and a gate that can `report`. */
export async function roadside(app, district) {
  const officer = await app.people.officer(district);
  const { lat, lng } =
    district === 'Banda' ? ON_ROUTE : districtNamed(district);
  const gate = await officer.post('/checkpoints', {
    name: `${district} gate`,
    district,
    location: { lat, lng },
  });
  const camera = app.as(gate.key);
  return {
    officer,
    gate,
    report: (vehicleRegNo, more = {}) =>
      camera.post('/checkpoint-events', {
        vehicleRegNo,
        weightTonnes: 20,
        ...more,
      }),
    reportAll: events => camera.post('/checkpoint-events/batch', { events }),
    sendPhoto(bytes, event = {}) {
      const form = new FormData();
      form.append('event', JSON.stringify(event));
      form.append('photo', new Blob([bytes]), 'photo.jpg');
      return camera.post('/checkpoint-events', form);
    },
  };
}

/** A truck with a live permit for 20 t from Banda to Kanpur. */
export async function permittedTruck({ people }) {
  const lessee = await people.lessee({ tonnes: 30 });
  const { vehicle } = await people.transporter();
  const permit = await lessee.post('/permits', permitFrom(lessee, vehicle));
  return { permit, vehicle, plate: formatPlate(vehicle.regNo) };
}

export const hoursAgo = hours =>
  new Date(Date.now() - hours * 3_600_000).toISOString();

export const strangers = (count, series) =>
  Array.from({ length: count }, (_, index) => ({
    vehicleRegNo: `MP16${series}${1000 + index}`,
    weightTonnes: 20,
  }));

export const rowsOf = (page, words) =>
  page.front().getByRole('button').filter({ hasText: words });

export const chip = (page, name) =>
  page.front().getByRole('checkbox', { name }).click();
