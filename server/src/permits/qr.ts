import { sign, timingSafeEqual, type KeyObject } from 'node:crypto';
import { promisify } from 'node:util';

const signOffThread = promisify(sign);

const PAYLOAD = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.[\w-]{86}$/;

/** The permit's id and its Ed25519 signature. Never a web address. */
export const qrPayloadFor = async (
  key: KeyObject,
  permitId: string
): Promise<string> =>
  `${permitId}.${(await signOffThread(null, Buffer.from(permitId), key)).toString('base64url')}`;

/**
 * The permit that a genuine QR names, or null. Ed25519 is deterministic, so
 * signing again and comparing is as sure as verifying, at a third of the cost,
 * and it also refuses a second spelling of the same signature.
 */
export async function permitIdIn(
  key: KeyObject,
  scanned: string
): Promise<string | null> {
  const id = PAYLOAD.exec(scanned)?.[1];
  return id &&
    timingSafeEqual(
      Buffer.from(scanned),
      Buffer.from(await qrPayloadFor(key, id))
    )
    ? id
    : null;
}
