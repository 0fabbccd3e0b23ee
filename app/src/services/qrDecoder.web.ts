import { Asset } from 'expo-asset';

const locateFile = (): string =>
  Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm')).uri;

/** Left alone, expo-camera would fetch its decoder from a public CDN. */
export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({
    overrides: { locateFile },
    fireImmediately: true,
  });
}
