import type { Db } from '../../db/store';
import { diskShelf } from '../../files/disk';
import { fileIdOf } from '../../files/records';
import type { Services } from '../../services';
import type { LeaseMap } from '../events/leaseMap';
import { claimPhoto } from './claims';
import { NO_READING } from './reading';
import { settleReading } from './settle';
import { readPhoto } from './thread';

/** Few, because a server that is stopping waits for the run to end. */
const PHOTOS_A_RUN = 5;
/** After this many failures the photo is left to an officer. */
const MAX_TRIES = 3;

/**
 * Reads the next few waiting photos. One that fails ends the run and keeps its
 * claim, so the next run starts behind it, and it is tried again later.
 */
export async function readWaitingPhotos(
  { store, clock, settings }: Services,
  leases: (db: Db) => Promise<LeaseMap>
): Promise<void> {
  const shelf = diskShelf(settings.dataDir);
  for (let count = 0; count < PHOTOS_A_RUN; count++) {
    const photo = await claimPhoto(store.db, clock());
    if (!photo) return;
    const reading =
      photo.claims > MAX_TRIES
        ? NO_READING
        : await readPhoto(await shelf.read(fileIdOf(photo.url)));
    await store.transaction(async db =>
      settleReading(
        { db, now: clock(), leases: await leases(db) },
        photo.eventId,
        reading
      )
    );
  }
}
