import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished, vi } from 'vitest';
import { packagePath } from '../../src/paths';
import { caller, overHttp } from '../harness/caller';
import { formOf, photo } from '../harness/forms';
import { KANPUR } from '../harness/people';

const npm = (cwd, ...args) =>
  promisify(execFile)('npm', args, { cwd, maxBuffer: 1e8 });

const SOURCES = {
  async 'npm pack'(folder) {
    await npm(packagePath(), 'pack', '--pack-destination', folder);
    return join(
      folder,
      (await readdir(folder)).find(name => name.endsWith('.tgz'))
    );
  },
  'a git URL': () => `git+file://${packagePath()}`,
};

it.each(Object.keys(SOURCES))(
  'installs from %s, and its demo does the main job',
  async source => {
    const folder = await mkdtemp(join(tmpdir(), 'mining-permits-install-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    await writeFile(join(folder, 'package.json'), '{}');
    await npm(folder, 'install', await SOURCES[source](folder));

    const demo = spawn(
      join(folder, 'node_modules/.bin/mining-permits'),
      ['demo', '--port', '0'],
      {
        cwd: folder,
        env: { ...process.env, DATABASE_URL: '' },
        stdio: ['ignore', 'pipe', 'inherit'],
      }
    );
    const exited = once(demo, 'exit');
    onTestFinished(() => (demo.kill(), exited));
    const [printed] = await Promise.race([once(demo.stdout, 'data'), exited]);
    const [address] = /http\S+/.exec(printed);
    expect(await (await fetch(address)).text()).toContain('<script');

    const as = token => caller(overHttp(address), token);
    const { items } = await as().get('/demo/accounts');
    const [lessee, officer] = await Promise.all(
      items
        .slice(0, 2)
        .map(async ({ id }) =>
          as((await as().post('/demo/sign-in', { id })).token)
        )
    );
    const permit = await lessee.post('/permits', {
      type: 'eMM11',
      sourceId: (await lessee.get('/leases')).items[0].id,
      mineral: 'sand',
      qtyTonnes: 20,
      vehicleRegNo: 'UP 90 DM 1',
      destination: 'Kanpur',
      destPoint: KANPUR,
      validityHours: 8,
    });
    expect(
      (await lessee.try.get(`/permits/${permit.id}/pdf`)).bytes.toString(
        'latin1',
        0,
        4
      )
    ).toBe('%PDF');
    expect(
      (await officer.get('/permits/verify', { qr: permit.qrPayload })).result
    ).toBe('valid');

    const gate = as(
      (
        await officer.post('/checkpoints', {
          name: 'Gate',
          district: 'Banda',
          location: KANPUR,
        })
      ).key
    );
    const { alerts } = await gate.post('/checkpoint-events', {
      vehicleRegNo: permit.vehicleRegNo,
      weightTonnes: 22,
    });
    expect(alerts).toMatchObject([{ kind: 'overload' }]);
    const { id } = await gate.post(
      '/checkpoint-events',
      formOf({ photo: await photo() })
    );
    await vi.waitFor(
      async () =>
        expect((await officer.get(`/checkpoint-events/${id}`)).reading).toEqual(
          { plate: null, confidence: 0 }
        ),
      { timeout: 60_000, interval: 500 }
    );
  }
);
