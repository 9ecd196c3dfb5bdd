// Runs every *.test.js under test/<suite>. Node 20 takes no glob, and Node 22 takes no directory.

import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const directory = join('test', process.argv[2]);
const files = readdirSync(directory, { recursive: true })
  .filter((file) => file.endsWith('.test.js'))
  .map((file) => join(directory, file));
const options = [
  '--disable-warning=ExperimentalWarning',
  '--test',
  '--test-timeout=900000',
  '--test-reporter=spec',
  '--test-concurrency=2',
];
process.exitCode =
  spawnSync(process.execPath, [...options, ...files], { stdio: 'inherit' }).status ?? 1;
