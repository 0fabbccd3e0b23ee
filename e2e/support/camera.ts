import { writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';

const WIDTH = 640;
const HEIGHT = 480;
const QR_SIDE = 300;

/** Writes a one-frame video of a QR code on white, or of plain white. */
export async function writeCameraFeed(file, text?) {
  const luma = Buffer.alloc(WIDTH * HEIGHT, 235);
  if (text) {
    const { modules } = QRCode.create(text);
    const scale = Math.floor(QR_SIDE / modules.size);
    const side = scale * modules.size;
    const corner = ((HEIGHT - side) >> 1) * WIDTH + ((WIDTH - side) >> 1);
    for (let y = 0; y < side; y++) {
      for (let x = 0; x < side; x++) {
        if (modules.get(Math.floor(y / scale), Math.floor(x / scale))) {
          luma[corner + y * WIDTH + x] = 16;
        }
      }
    }
  }
  await writeFile(file, [
    `YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`,
    luma,
    Buffer.alloc((WIDTH * HEIGHT) / 2, 128),
  ]);
}
