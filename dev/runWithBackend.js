// Usage: node dev/runWithBackend.js [--preview] "<shell command>" [arguments]
// Runs the command with the emulators and the mail inbox, and with --preview the browser preview.
// Services that are already running are used and left running.

import { execa } from 'execa';
import { PORTS } from './addresses.js';
import {
  isPortOpen,
  isPreviewRunning,
  runWithServices,
  startBackend,
  startPreview,
} from './processes.js';

const args = process.argv.slice(2);
const needsPreview = args[0] === '--preview';
const command = args.slice(needsPreview ? 1 : 0).join(' ');

const services = [
  ...((await isPortOpen(PORTS.functions)) ? [] : startBackend()),
  ...(needsPreview && !(await isPreviewRunning()) ? [startPreview()] : []),
];
process.exitCode = 1;
await runWithServices(services, async (cancelSignal) => {
  const result = await execa(command, {
    shell: true,
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
    cancelSignal,
  });
  process.exitCode = result.exitCode ?? 1;
});
