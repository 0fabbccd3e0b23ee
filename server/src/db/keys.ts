import {
  createPrivateKey,
  generateKeyPairSync,
  randomBytes,
  randomInt,
  type KeyObject,
} from 'node:crypto';
import type { Db } from './store';
import { installation } from './tables/core';

/** Made at first start and kept in the database, for every process to share. */
export interface Keys {
  qrKey: KeyObject;
  tokenSecret: string;
  /** Eight digits, good until the first admin exists. */
  setupCode: string;
  /** Whether this store was made by `demo`. */
  demo: boolean;
}

export async function loadKeys(db: Db, demo: boolean): Promise<Keys> {
  const qrKey = generateKeyPairSync('ed25519')
    .privateKey.export({ type: 'pkcs8', format: 'pem' })
    .toString();
  await db
    .insert(installation)
    .values({
      qrKey,
      tokenSecret: randomBytes(32).toString('base64url'),
      setupCode: String(randomInt(10_000_000, 100_000_000)),
      demo,
    })
    .onConflictDoNothing();
  const [row] = await db.select().from(installation);
  return { ...row!, qrKey: createPrivateKey(row!.qrKey) };
}
