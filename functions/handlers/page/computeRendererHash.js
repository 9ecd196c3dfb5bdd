import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Hashes the sources under `functionsDirectory` that stored HTML can depend on. That is all of
 * domain/, because the renderer also uses the rules for roles, dates, names and phone numbers.
 */
export function computeRendererHash(functionsDirectory) {
  const domainPaths = readdirSync(join(functionsDirectory, 'domain'), { recursive: true })
    .filter((path) => path.endsWith('.js'))
    .map((path) => join('domain', path));
  const hash = createHash('sha256');
  for (const path of [...domainPaths.sort(), 'server/htmlResponse.js', 'package.json']) {
    hash.update(readFileSync(join(functionsDirectory, path)));
  }
  return hash.digest('base64');
}
