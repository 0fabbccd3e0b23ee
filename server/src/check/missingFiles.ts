import { existsSync } from 'node:fs';
import { gt } from 'drizzle-orm';
import { given } from '../db/paging';
import type { Db } from '../db/store';
import { files } from '../db/tables/files';
import { filePath } from '../files/disk';

const AT_A_TIME = 2000;

/** A line saying how many recorded files are not on disk, if any is not. */
export async function missingFiles(db: Db, dataDir: string): Promise<string[]> {
  let missing = 0;
  let after: string | undefined;
  do {
    const rows = await db
      .select({ id: files.id })
      .from(files)
      .where(given(after, id => gt(files.id, id)))
      .orderBy(files.id)
      .limit(AT_A_TIME);
    missing += rows.filter(
      ({ id }) => !existsSync(filePath(dataDir, id))
    ).length;
    after = rows.at(-1)?.id;
  } while (after);
  return missing > 0
    ? [`Uploaded files missing from the data folder ${dataDir}: ${missing}`]
    : [];
}
