import type { LatLng } from '@mining-permits/contract/places';
import * as Location from 'expo-location';

/** Indoors a phone may search for satellites without end. */
const FIX_TIMEOUT_MS = 15_000;

// Without `maximumAge`, the web version accepts a position of any age.
const FRESH_FIX = { accuracy: Location.Accuracy.High, maximumAge: 10_000 };

export type PositionResult = LatLng | 'denied' | 'unavailable';

const noFix = (): Promise<null> =>
  new Promise(resolve => setTimeout(resolve, FIX_TIMEOUT_MS, null));

/** Asks for the permission if need be. Never rejects. */
export async function currentPosition(): Promise<PositionResult> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const fix = await Promise.race([
      Location.getCurrentPositionAsync(FRESH_FIX),
      noFix(),
    ]);
    return fix
      ? { lat: fix.coords.latitude, lng: fix.coords.longitude }
      : 'unavailable';
  } catch {
    return 'unavailable';
  }
}
