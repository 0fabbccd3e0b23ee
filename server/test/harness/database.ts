import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const clusterUrl = process.env.TEST_DATABASE_URL;

/** Races need PostgreSQL: the embedded database has one connection. */
export const onPostgres = Boolean(clusterUrl);

async function administer(statement) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty store: a folder, with a database if TEST_DATABASE_URL is set. */
export async function emptyStore({ embedded = !onPostgres } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'mining-permits-'));
  const name = `test_${randomBytes(6).toString('hex')}`;
  if (!embedded) await administer(`create database ${name}`);
  return {
    dataDir,
    databaseUrl: embedded ? undefined : new URL(`/${name}`, clusterUrl).href,
    async remove() {
      if (!embedded) await administer(`drop database ${name} with (force)`);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
