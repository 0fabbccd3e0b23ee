// A backup is a gzipped tar of these entries, in this order.

/** `{"format":N}`, with no spaces: the number of migrations that the store had had. */
export const MANIFEST = 'manifest.json';
/** `tables/NAME/N.json`: an array of that table's rows, by column name. */
export const TABLES = 'tables';
/** `files/…`: the data folder's own `files/`. */
export const FILES = 'files';
