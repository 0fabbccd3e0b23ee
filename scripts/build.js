// Builds dist/: `node scripts/build.js [server] [web]`, both by default.
import { execFileSync } from 'node:child_process';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { writeOfflineShell } from './offlineShell.js';
import { trimFonts } from './trimFonts.js';

const root = join(import.meta.dirname, '..');
const web = join(root, 'dist', 'web');

async function buildServer() {
  const { dependencies } = JSON.parse(
    await readFile(join(root, 'package.json'), 'utf8')
  );
  await rm(join(root, 'dist', 'chunks'), { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: {
      cli: 'server/src/cli/main.ts',
      plateWorker: 'server/src/surveillance/reader/worker.ts',
    },
    outdir: 'dist',
    chunkNames: 'chunks/[name]-[hash]',
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // TypeBox and Drizzle are not among them: their hundreds of small modules
    // start sooner, and take less memory, when bundled.
    external: Object.keys(dependencies),
  });
}

async function precompress(file) {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(bytes, { params })
  );
}

async function buildWeb() {
  await rm(web, { recursive: true, force: true });
  const expo = join(root, 'node_modules', 'expo', 'bin', 'cli');
  execFileSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--output-dir', web],
    {
      cwd: join(root, 'app'),
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        CI: '1',
      },
    }
  );
  const files = await readdir(web, { recursive: true });
  await trimFonts(files.map(file => join(web, file)));
  await writeOfflineShell(web);
  await Promise.all(
    files
      .filter(file => /\.(js|css|ttf|wasm)$/.test(file))
      .map(file => precompress(join(web, file)))
  );
}

const parts = process.argv.slice(2);
if (parts.length === 0 || parts.includes('server')) await buildServer();
if (parts.length === 0 || parts.includes('web')) await buildWeb();
