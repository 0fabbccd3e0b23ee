import { sign, timingSafeEqual, type KeyObject } from 'node:crypto';

const PAYLOAD = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.[\w-]{86}$/;

/** The permit's id and its Ed25519 signature. Never a web address. */
export const qrPayloadFor = (key: KeyObject, permitId: string): string =>
  `${permitId}.${sign(null, Buffer.from(permitId), key).toString('base64url')}`;

/**
 * The permit that a genuine QR names, or null. Ed25519 is deterministic, so
 * signing again and comparing is as sure as verifying, at a third of the cost,
 * and it also refuses a second spelling of the same signature.
 */
export function permitIdIn(key: KeyObject, scanned: string): string | null {
  const id = PAYLOAD.exec(scanned)?.[1];
  return id &&
    timingSafeEqual(Buffer.from(scanned), Buffer.from(qrPayloadFor(key, id)))
    ? id
    : null;
}
