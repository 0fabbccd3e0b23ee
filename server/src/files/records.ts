import { DIRECTORATE, hasRole } from '@mining-permits/contract/roles';
import { DAY_MS } from '@mining-permits/contract/time';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { cappedCount } from '../db/paging';
import type { Db } from '../db/store';
import { fileHolders, files } from '../db/tables/files';
import { found, Refusal } from '../refusal';
import type { Context } from '../services';

const URL_START = '/api/files/';
const UPLOADS_PER_DAY = 200;

export const fileUrlOf = (id: string): string => URL_START + id;
export const fileIdOf = (url: string): string => url.slice(URL_START.length);

export interface Holder {
  recordId: string;
  /** Whose officers see the record besides the directorate; null for all. */
  district: string | null;
}

/** Opens files to the officers who see a record, or follows it to a new district. */
export async function holdFiles(
  tx: Db,
  urls: string[],
  holder: Holder
): Promise<void> {
  if (urls.length === 0) return;
  await tx
    .insert(fileHolders)
    .values(
      [...new Set(urls)].map(url => ({ ...holder, fileId: fileIdOf(url) }))
    )
    .onConflictDoUpdate({
      target: [fileHolders.fileId, fileHolders.recordId],
      set: { district: sql`excluded.district` },
    });
}

/** `holdFiles` for what a user names, which must be their own uploads. */
export async function attachFiles(
  { db, actor }: Context,
  given: (string | null | undefined)[],
  holder: Holder
): Promise<void> {
  const urls = [...new Set(given.flatMap(url => url ?? []))];
  if (urls.length === 0) return;
  const own = await db.$count(
    files,
    and(inArray(files.id, urls.map(fileIdOf)), eq(files.uploaderId, actor.id))
  );
  if (own < urls.length) throw new Refusal('file_not_yours');
  await holdFiles(db, urls, holder);
}

export async function checkUploadQuota({
  db,
  actor,
  now,
}: Context): Promise<void> {
  const today = and(
    eq(files.uploaderId, actor.id),
    gt(files.createdAt, new Date(now.getTime() - DAY_MS))
  );
  if ((await cappedCount(db, files, today)) >= UPLOADS_PER_DAY) {
    throw new Refusal('too_many_files', { limit: UPLOADS_PER_DAY });
  }
}

/** The content type of a file that the user may see. */
export async function visibleFileType(
  { db, actor }: Context,
  id: string
): Promise<string> {
  const rows = await db
    .select()
    .from(files)
    .leftJoin(fileHolders, eq(fileHolders.fileId, files.id))
    .where(eq(files.id, id));
  const seesHolder = ({ district }: Holder): boolean =>
    hasRole(actor, DIRECTORATE) ||
    (actor.role === 'district_officer' &&
      (district ?? actor.district) === actor.district);
  return found(
    rows.find(
      ({ files: file, file_holders: holder }) =>
        file.uploaderId === actor.id || (holder && seesHolder(holder))
    )
  ).files.contentType;
}
