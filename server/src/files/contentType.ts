import { Refusal } from '../refusal';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 50;

/** Reads only the header, so a small file that unpacks hugely costs nothing. */
export async function photoType(
  bytes: Buffer,
  otherwise: 'photo_type' | 'file_type' = 'photo_type'
): Promise<string> {
  const { default: sharp } = await import('sharp');
  const photo =
    bytes.length > 0 &&
    (await sharp(bytes, { limitInputPixels: false })
      .metadata()
      .catch(() => null));
  if (!photo || !PHOTO_FORMATS.includes(photo.format))
    throw new Refusal(otherwise);
  if (photo.width * photo.height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal('photo_too_large', { limit: MAX_MEGAPIXELS });
  }
  return `image/${photo.format}`;
}

/** By content: a file's name and stated type are the sender's word. */
export const documentType = async (bytes: Buffer): Promise<string> =>
  bytes.toString('latin1', 0, 5) === '%PDF-'
    ? 'application/pdf'
    : photoType(bytes, 'file_type');
