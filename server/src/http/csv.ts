import { pipeline, Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import type { FastifyReply } from 'fastify';

export type CsvRow = (string | number | null)[];

/** Streams a download in which a spreadsheet reads no text as a formula. */
export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  rows: Iterable<CsvRow> | AsyncIterable<CsvRow>
): FastifyReply {
  const csv = stringify({
    // Without the mark, Excel misreads Hindi.
    bom: true,
    escape_formulas: true,
    // A negative number is not a formula.
    cast: {
      number: value => ({ value: String(value), escape_formulas: false }),
    },
  });
  return (
    reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${fileName}"`)
      // A failure destroys `csv`, which Fastify reports.
      .send(pipeline(Readable.from(rows), csv, () => {}))
  );
}
