import { writeFile } from 'node:fs/promises';
import { renderIndexes } from './renderIndexes.js';
import { renderRules } from './renderRules.js';

await writeFile('firestore.rules', renderRules());
await writeFile('firestore.indexes.json', renderIndexes());
