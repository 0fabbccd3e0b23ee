import { Camera, CameraView } from 'expo-camera';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { prepareQrDecoder } from '../../services/qrDecoder';
import { colors, radii, sizes, space } from '../../theme';
import { RoundButton } from '../atoms/RoundButton';
import { Spinner } from '../atoms/Spinner';

export type CameraTrouble = 'denied' | 'unavailable';

interface QrScannerProps {
  /** Called once. Mount the scanner again to read another code. */
  onScan: (text: string) => void;
  /** There will be no scan, so the screen should offer typing. */
  onTrouble: (trouble: CameraTrouble) => void;
}

const QR_ONLY = { barcodeTypes: ['qr' as const] };

async function startCamera(): Promise<CameraTrouble | null> {
  try {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    await prepareQrDecoder();
    return null;
  } catch {
    return 'unavailable';
  }
}

/** Holds the camera for as long as it is mounted. */
export function QrScanner({ onScan, onTrouble }: QrScannerProps): ReactElement {
  const { t } = useTranslation();
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);

  // The camera reports a code on every frame, and the web version keeps the
  // first callback that it was given.
  const pending = useRef<typeof onScan>(null);
  const scanned = useRef(false);
  useEffect(() => {
    pending.current = onScan;
    return () => void (pending.current = null);
  }, [onScan]);
  const read = useCallback(({ data }: { data: string }) => {
    if (scanned.current) return;
    scanned.current = true;
    pending.current?.(data);
  }, []);

  const started = useEffectEvent((trouble: CameraTrouble | null) =>
    trouble ? onTrouble(trouble) : setReady(true)
  );
  useEffect(() => {
    let mounted = true;
    void startCamera().then(trouble => mounted && started(trouble));
    return () => void (mounted = false);
  }, []);

  return (
    <View style={styles.frame}>
      {ready ? (
        <>
          <CameraView
            style={StyleSheet.absoluteFill}
            facing="back"
            enableTorch={torch}
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={read}
            onMountError={() => onTrouble('unavailable')}
          />
          <View
            role="img"
            aria-label={t('device.viewfinder')}
            style={styles.sight}
          />
          <View style={styles.torch}>
            <RoundButton
              icon={torch ? 'flashlight' : 'flashlight-outline'}
              label={t(torch ? 'device.torchOff' : 'device.torchOn')}
              onPress={() => setTorch(!torch)}
            />
          </View>
        </>
      ) : (
        <Spinner />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: sizes.readable / 1.5,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.ink,
  },
  sight: {
    width: '66%',
    aspectRatio: 1,
    borderRadius: radii.bar,
    borderWidth: sizes.stripe,
    borderColor: colors.accent,
  },
  torch: { position: 'absolute', top: space.xs, right: space.xs },
});
