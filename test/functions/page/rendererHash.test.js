import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { after, test } from 'node:test';
import { computeRendererHash } from '../../../functions/handlers/page/computeRendererHash.js';

const SOURCE_PATHS = [
  'domain/page/renderPublicPage.js',
  'domain/roles/findSolicitations.js',
  'server/htmlResponse.js',
  'package.json',
];

const functionsDirectory = mkdtempSync(join(tmpdir(), 'renderer-'));
after(() => rmSync(functionsDirectory, { recursive: true }));

function writeSource(path, text) {
  mkdirSync(join(functionsDirectory, dirname(path)), { recursive: true });
  writeFileSync(join(functionsDirectory, path), text);
}

SOURCE_PATHS.forEach((path) => writeSource(path, 'first release'));

for (const path of SOURCE_PATHS) {
  test(`the renderer hash changes with ${path}`, () => {
    const previousHash = computeRendererHash(functionsDirectory);
    writeSource(path, 'second release');
    assert.notEqual(computeRendererHash(functionsDirectory), previousHash);
  });
}
