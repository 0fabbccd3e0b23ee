import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const root = dirname(
  createRequire(import.meta.url).resolve('mining-permits/package.json')
);

/** A file that ships in the package, from source and from the bundle alike. */
export const packagePath = (...parts: string[]): string => join(root, ...parts);
