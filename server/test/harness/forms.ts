import sharp from 'sharp';

export const photo = (format = 'jpeg', width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#886644' } })
    .toFormat(format)
    .toBuffer();

/** A multipart body, in which a Buffer is a file and anything else a field. */
export function formOf(parts) {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    if (Buffer.isBuffer(value)) form.set(name, new Blob([value]), 'upload');
    else form.set(name, value);
  }
  return form;
}
