import type { Metadata } from 'sharp';
import { inTurn } from '../inTurn';
import { Refusal } from '../refusal';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 50;
/** A progressive JPEG or an interlaced PNG is unpacked whole, not in strips. */
const MAX_PROGRESSIVE_MEGAPIXELS = 13;
/** Twice what the app sends. Turning a larger one takes too much memory. */
const REDRAWN_MEGAPIXELS = 4;

function limitSize({ width, height }: Metadata, limit: number): void {
  if (width * height > limit * 1e6)
    throw new Refusal('photo_too_large', { limit });
}

/** Reads only the header, so a small file that unpacks hugely costs nothing. */
async function headerOf(
  bytes: Buffer,
  otherwise: 'photo_type' | 'file_type'
): Promise<Metadata> {
  const { default: sharp } = await import('sharp');
  const photo =
    bytes.length > 0 &&
    (await sharp(bytes, { limitInputPixels: false })
      .metadata()
      .catch(() => null));
  if (!photo || !PHOTO_FORMATS.includes(photo.format))
    throw new Refusal(otherwise);
  limitSize(photo, MAX_MEGAPIXELS);
  return photo;
}

/** For a gate's photo, which is evidence and is kept exactly as it came. */
export const photoType = async (bytes: Buffer): Promise<string> =>
  `image/${(await headerOf(bytes, 'photo_type')).format}`;

/** The picture alone, upright. Cameras write small faults that do no harm. */
async function redraw(
  bytes: Buffer,
  { width, height }: Metadata['autoOrient']
): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const scale = Math.sqrt((REDRAWN_MEGAPIXELS * 1e6) / (width * height));
  // Its cache would keep the pixels of photos that are never opened again.
  sharp.cache(false);
  return sharp(bytes, { autoOrient: true, failOn: 'truncated' })
    .resize(Math.ceil(width * Math.min(scale, 1)))
    .toBuffer()
    .catch(() => {
      throw new Refusal('photo_damaged');
    });
}

/**
 * What is kept of a user's upload: a photo must not tell where it was taken, or
 * on what. Typed by content, as its name and stated type are the sender's word.
 */
export async function documentOf(
  bytes: Buffer
): Promise<{ contentType: string; bytes: Buffer }> {
  if (bytes.toString('latin1', 0, 5) === '%PDF-')
    return { contentType: 'application/pdf', bytes };
  const photo = await headerOf(bytes, 'file_type');
  const { format, autoOrient, exif, xmp, iptc } = photo;
  if (photo.isProgressive) limitSize(photo, MAX_PROGRESSIVE_MEGAPIXELS);
  // One at a time, so that many uploads take the memory of one.
  const redrawn = await inTurn('redraw', () => redraw(bytes, autoOrient));
  // Redrawing costs sharpness, except in a PNG, whose header may not tell all.
  const isBare = format !== 'png' && !exif && !xmp && !iptc;
  return { contentType: `image/${format}`, bytes: isBare ? bytes : redrawn };
}
