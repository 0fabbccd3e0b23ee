import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { BoundaryReading } from '@mining-permits/contract/schemas/sites';
import { Unzip, UnzipInflate } from 'fflate';
import { Refusal } from '../../refusal';
import { checkedBoundary } from './check';
import { landIn, type Drawing } from './drawing';
import { geoJsonDrawing, kmlDrawing, pillarDrawing } from './formats';
import { boundaryOf, hectares } from './geometry';

/** Four times what 10,000 points take at full precision. */
const MAX_TEXT_BYTES = 2 * 1024 * 1024;
/** Deflate grows a piece at most a thousandfold, which bounds each step. */
const UNZIP_STEP_BYTES = 4096;

/** A KMZ's main document, which is its first KML. Stated sizes can lie. */
function kmlIn(archive: Buffer): Buffer {
  const chunks: Uint8Array[] = [];
  const read = { started: false, done: false, bytes: 0 };
  const unzip = new Unzip(entry => {
    if (
      read.started ||
      !/\.kml$/i.test(entry.name) ||
      entry.name.startsWith('__MACOSX')
    )
      return;
    read.started = true;
    entry.ondata = (error, chunk, final) => {
      if (error) throw error;
      chunks.push(chunk);
      read.bytes += chunk.length;
      read.done = final || read.bytes > MAX_TEXT_BYTES;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  try {
    for (
      let at = 0;
      at < archive.length && !read.done;
      at += UNZIP_STEP_BYTES
    ) {
      unzip.push(archive.subarray(at, at + UNZIP_STEP_BYTES));
    }
  } catch {
    read.done = false;
  }
  if (!read.done)
    throw new Refusal('boundary_unreadable', { field: 'boundary' });
  return Buffer.concat(chunks);
}

function drawingIn(file: Buffer): Drawing {
  const bytes =
    file.toString('latin1', 0, 4) === 'PK\x03\x04' ? kmlIn(file) : file;
  if (bytes.length > MAX_TEXT_BYTES)
    throw new Refusal('boundary_file_large', { field: 'boundary' });
  const text = legacyHookDecode(bytes);
  if (text.includes('\0'))
    throw new Refusal('boundary_unreadable', { field: 'boundary' });
  const start = text.trimStart();
  // Under a stray line too, or their numbers would be taken for pillars.
  if (/^<|<kml\b/.test(start)) return kmlDrawing(start);
  return /^\{|"coordinates"\s*:/.test(start)
    ? geoJsonDrawing(start)
    : pillarDrawing(text);
}

/** Reads KML, KMZ, GeoJSON or a table of pillars, told apart by content. */
export function readBoundary(file: Buffer): BoundaryReading {
  const boundary = checkedBoundary(boundaryOf(landIn(drawingIn(file))));
  return { boundary, areaHa: hectares(boundary) };
}
