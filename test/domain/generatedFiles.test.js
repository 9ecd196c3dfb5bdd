import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { FUNCTION_DEFINITIONS } from '../../functions/handlers/index.js';
import * as deployedFunctions from '../../functions/index.js';
import { renderIndexes } from '../../scripts/rules/renderIndexes.js';
import { renderRules } from '../../scripts/rules/renderRules.js';

test('firestore.rules is what `npm run build:rules` writes', async () => {
  assert.equal(await readFile('firestore.rules', 'utf8'), renderRules());
});

test('firestore.indexes.json is what `npm run build:rules` writes', async () => {
  assert.equal(await readFile('firestore.indexes.json', 'utf8'), renderIndexes());
});

test('functions/index.js exports exactly the defined functions', () => {
  assert.deepEqual(Object.keys(deployedFunctions), Object.keys(FUNCTION_DEFINITIONS).sort());
});
