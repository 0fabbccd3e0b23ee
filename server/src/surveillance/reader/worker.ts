// The reader's thread: answers each photo with its reading.
import { parentPort } from 'node:worker_threads';
import { loadModels } from './models';
import { openPicture } from './picture';
import { NO_READING } from './reading';
import { readPlate } from './readPlate';

const models = await loadModels();

parentPort!.on('message', async (photo: Uint8Array) => {
  // A file that is no picture will not become one on another try.
  const picture = await openPicture(photo).catch(() => null);
  parentPort!.postMessage(
    picture ? await readPlate(models, picture) : NO_READING
  );
});
