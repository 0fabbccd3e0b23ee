import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { formOf, photo } from '../harness/forms';
import { useServer } from '../harness/server';
import { useGates } from '../surveillance/gates';

const server = useServer();
const cast = useGates(server);

const upload = file => cast.lessee.try.post('/files', formOf({ file }));
const download = async (who, url) =>
  (await who.try.get(url.replace('/api', ''))).bytes;
const kept = async file =>
  download(cast.lessee, (await upload(file)).body.fileUrl);

const noise = { type: 'gaussian', mean: 128, sigma: 30 };
const grainy = format =>
  sharp({ create: { width: 400, height: 300, channels: 3, noise } }).toFormat(
    format
  );
const EXIF = {
  IFD0: { Model: 'Telltale phone' },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '25/1 28/1 33/1' },
};
const XMP = '<x:xmpmeta xmlns:x="adobe:ns:meta/">Telltale place</x:xmpmeta>';

describe.each(['jpeg', 'png', 'webp'])('an uploaded %s', format => {
  test('loses its place and device, and stays upright and whole', async () => {
    const sideways = grainy(format)
      .withExif(EXIF)
      .withMetadata({ orientation: 6 });
    const bytes = await kept(await sideways.toBuffer());
    expect(bytes.includes('Telltale')).toBe(false);
    const metadata = await sharp(bytes).metadata();
    expect(metadata).toMatchObject({ format, width: 300, height: 400 });
    expect(metadata.exif).toBeUndefined();
  });

  test('loses its XMP', async () => {
    const bytes = await kept(await grainy(format).withXmp(XMP).toBuffer());
    expect((await sharp(bytes).metadata()).xmp).toBeUndefined();
  });

  test('is refused if it was cut short', async () => {
    const whole = await grainy(format).toBuffer();
    const { status, body } = await upload(
      whole.subarray(0, whole.length * 0.9)
    );
    // A WebP's header states its length, so what is left is no WebP at all.
    expect([status, body.code]).toEqual(
      format === 'webp' ? [415, 'file_type'] : [400, 'photo_damaged']
    );
  });
});

test('a large photo is redrawn at 4 megapixels, in proportion', async () => {
  const bytes = await kept(await photo('png', 2000, 8000));
  expect(await sharp(bytes).metadata()).toMatchObject({
    width: 1000,
    height: 4000,
  });
});

test('a JPEG that tells nothing is not compressed a second time', async () => {
  const bytes = await grainy('jpeg').toBuffer();
  expect((await kept(bytes)).equals(bytes)).toBe(true);
});

test("a gate's photo is evidence, kept as sent even if cut short", async () => {
  const whole = await grainy('jpeg').withExif(EXIF).toBuffer();
  const sent = whole.subarray(0, whole.length / 2);
  const { photoUrl } = await cast.gate.line.post(
    '/checkpoint-events',
    formOf({ photo: sent })
  );
  expect((await download(cast.officer, photoUrl)).equals(sent)).toBe(true);
});

test('a large photo is refused only if it must be unpacked whole', async () => {
  const large = progressive =>
    sharp({
      create: { width: 4000, height: 3500, channels: 3, background: 'grey' },
    })
      .jpeg({ progressive })
      .toBuffer();
  expect((await upload(await large(false))).status).toBe(200);
  expect((await upload(await large(true))).body.message).toBe(
    'The photo is over 13 megapixels'
  );
});
