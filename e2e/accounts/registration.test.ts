import { expect, test } from 'vitest';
import { photo } from '../../server/test/harness/forms';
import { PASSWORD } from '../../server/test/harness/people';
import { useApp } from '../support/app';
import { act, look, pickFile } from './moves';

const app = useApp({ fresh: true });

const KML = `<kml><Placemark><LineString><coordinates>
  80.33,25.47,0 80.34,25.47,0 80.34,25.48,0 80.33,25.48,0 80.33,25.47,0
</coordinates></LineString></Placemark></kml>`;

test('acceptance 1: on a fresh install a lessee registers, is approved, and can issue permits', async () => {
  const admin = await app.open();
  await admin.enter({
    'Set-up code': app.services().keys.setupCode,
    Name: 'First admin',
    'Mobile number': '9000000001',
    Password: PASSWORD,
  });
  await admin.press('Create admin');

  const lessee = await app.open();
  await lessee.getByText('I am new').click();
  await lessee.enter({ 'Mobile number': '9000000002', Password: PASSWORD });
  await lessee.press('Create account');
  await lessee.choose('I am a', 'Lessee');
  await lessee.choose('District', 'Banda');
  await lessee.choose('Mineral', 'Sand');
  await lessee.enter({
    Name: 'Ken River Sands',
    'Lease number': 'BAN/12/2026',
    'Valid until': '31/03/2099',
    'Annual cap': '1,20,000',
  });
  await lessee.press('Register');
  await lessee.sees('This is required');
  await pickFile(
    lessee,
    'Choose file',
    'lease.kml',
    Buffer.from(KML),
    'text/xml'
  );
  await lessee.sees(/Encloses 111\.\d+ ha, near Banda/);
  await pickFile(lessee, 'Gallery', 'deed.jpg', await photo(), 'image/jpeg');
  await lessee.getByRole('button', { name: /^Remove/ }).waitFor();

  await lessee.reload();
  await lessee.sees('Your unsent draft is back');
  await look(lessee, 'registration');
  await lessee
    .front()
    .getByText(/Encloses/)
    .scrollIntoViewIfNeeded();
  await lessee.shot('registration-boundary');
  await lessee.press('Register');
  await lessee.sees('Awaiting approval');
  await lessee.seesNo('Issue permit');

  await admin.tab('More');
  await admin.tap('Approvals');
  await admin.sees('Ken River Sands');
  await look(admin, 'approvals');
  await admin.tap('Ken River Sands');
  await admin.sees('No overlap with any other lease');
  await admin.sees('1,20,000 t');
  await admin
    .front()
    .locator('img[src^="data:image/jpeg"]')
    .first()
    .waitFor({ state: 'attached' });
  await look(admin, 'review-registration');
  await act(admin, 'Approve');
  await admin.sees(/^Verified/);

  await lessee.sees('Issue permit');
  const signedIn = await app
    .as()
    .post('/auth/sign-in', { mobile: '9000000002', password: PASSWORD });
  expect(signedIn.user).toMatchObject({ role: 'lessee', status: 'active' });
}, 180_000);
