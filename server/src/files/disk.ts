import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Refusal } from '../refusal';

/** Where uploads are kept. A file never changes once it is saved. */
export interface FileShelf {
  /** Resolves once the bytes would survive a power cut. */
  save(id: string, bytes: Buffer): Promise<void>;
  read(id: string): Promise<Buffer>;
  remove(id: string): Promise<void>;
}

async function syncFolder(folder: string): Promise<void> {
  // Windows cannot open a folder, and journals its entries itself.
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** An id's random end spreads files over 256 folders. */
export const filePath = (dataDir: string, id: string): string =>
  join(dataDir, 'files', id.slice(-2), id);

export const diskShelf = (dataDir: string): FileShelf => ({
  async save(id, bytes) {
    const path = filePath(dataDir, id);
    try {
      const made = await mkdir(dirname(path), { recursive: true });
      await writeFile(path, bytes, { flush: true });
      await syncFolder(dirname(path));
      if (made) await syncFolder(dirname(made));
    } catch (cause) {
      throw Object.assign(new Refusal('file_not_saved'), { cause });
    }
  },
  read: id => readFile(filePath(dataDir, id)),
  remove: id => rm(filePath(dataDir, id), { force: true }),
});
