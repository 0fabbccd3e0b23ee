import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Left alone, it would fetch its decoder from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      createRequire(import.meta.url).resolve(
        'zxing-wasm/reader/zxing_reader.wasm'
      )
    ),
  },
});

/** The text of each QR code in a PNG. */
export const qrCodesIn = async png =>
  (await readBarcodes(new Uint8Array(png), { formats: ['QRCode'] })).map(
    ({ text }) => text
  );

/** Each page's text, and its picture at about 110 dots an inch. */
export async function pagesOf(pdf) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const pages = [];
  for (const page of document.pages()) {
    const text = page.getText();
    const { data, width, height } = await page.render({
      scale: 1.5,
      render: 'bitmap',
    });
    const png = await sharp(data, { raw: { width, height, channels: 4 } })
      .png()
      .toBuffer();
    pages.push({ text, png });
  }
  document.destroy();
  library.destroy();
  return pages;
}
