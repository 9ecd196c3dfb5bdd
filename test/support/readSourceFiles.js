import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

function listSourcePaths(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith('.js') && !name.endsWith('.test.js'))
    .map((name) => join(directory, name));
}

/** Returns `[{ path, text }]` for every module under `directories`, tests excluded. */
export function readSourceFiles(...directories) {
  return directories
    .flatMap(listSourcePaths)
    .map((path) => ({ path, text: readFileSync(path, 'utf8') }));
}
