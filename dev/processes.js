// Starts and stops the local services.

import { createWriteStream, existsSync, mkdirSync } from 'node:fs';
import { connect } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { execa } from 'execa';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './addresses.js';
import { OFFLINE_ENVIRONMENT } from './environment.js';

export const DATA_DIRECTORY = 'dev/data';
const START_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 250;

export function isPortOpen(port, host = LOOPBACK_HOST) {
  return new Promise((resolve) => {
    const socket = connect(port, host, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

/**
 * Starts a service with its output in a log file. It gets its own process group, so Ctrl+C reaches
 * it once, through `stopService`: a second signal would abort the emulators' export.
 */
function startService({ name, command, args, environment, isReady }) {
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const logPath = `${DATA_DIRECTORY}/${name}.log`;
  const env = { ...OFFLINE_ENVIRONMENT, ...environment };
  const subprocess = execa(command, args, {
    env,
    preferLocal: true,
    detached: true,
    reject: false,
    all: true,
    buffer: false,
    stdin: 'ignore',
  });
  subprocess.all.pipe(createWriteStream(logPath));

  async function waitUntilReady() {
    let output = '';
    let exitResult = null;
    const collectOutput = (data) => (output += data);
    subprocess.all.on('data', collectOutput);
    subprocess.then((result) => (exitResult = result));
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await isReady(output))) {
      if (exitResult?.code === 'ENOENT')
        throw new Error(`${command} is not installed; see README.md`);
      if (exitResult || Date.now() > deadline) throw new Error(`${name} did not start:\n${output}`);
      await delay(POLL_INTERVAL_MS);
    }
    subprocess.all.off('data', collectOutput);
  }

  async function stopService() {
    subprocess.kill('SIGINT');
    await subprocess;
  }

  return { waitUntilReady, stopService };
}

function areEmulatorsReady(output) {
  if (output.includes('Failed to load function definition')) throw new Error(output);
  return output.includes('All emulators ready');
}

/** With `isPersistent`, the data of the last run is imported, and exported again on stop. */
export function startBackend({ isPersistent = false, environment } = {}) {
  const exportDirectory = `${DATA_DIRECTORY}/emulators`;
  const importArgs = existsSync(exportDirectory) ? ['--import', exportDirectory] : [];
  const dataArgs = isPersistent ? [...importArgs, '--export-on-exit', exportDirectory] : [];
  return [
    startService({
      name: 'emulators',
      command: 'firebase',
      args: [
        'emulators:start',
        '--config=firebase.dev.json',
        `--project=${PROJECT_ID}`,
        '--only=auth,firestore,functions',
        ...dataArgs,
      ],
      environment,
      isReady: areEmulatorsReady,
    }),
    startService({
      name: 'inbox',
      command: 'maildev',
      args: [
        `--ip=${LOOPBACK_HOST}`,
        `--smtp=${PORTS.smtp}`,
        `--web-ip=${LOOPBACK_HOST}`,
        `--web=${PORTS.inbox}`,
      ],
      isReady: () => isPortOpen(PORTS.inbox),
    }),
  ];
}

export const getExpoArgs = (isLan) => [
  'start',
  'dev',
  `--port=${PORTS.expo}`,
  isLan ? '--lan' : '--localhost',
];
export const isPreviewRunning = () => isPortOpen(PORTS.expo, 'localhost');

export function startPreview() {
  return startService({
    name: 'preview',
    command: 'expo',
    args: getExpoArgs(false),
    // Headless mode skips the download of React Native DevTools.
    environment: { EXPO_UNSTABLE_HEADLESS: '1' },
    isReady: isPreviewRunning,
  });
}

/** Runs `runTask(signal)` once `services` are ready, and stops them afterwards or on Ctrl+C. */
export async function runWithServices(services, runTask) {
  const controller = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => controller.abort());
  try {
    await Promise.all(services.map((service) => service.waitUntilReady()));
    if (!controller.signal.aborted) await runTask(controller.signal);
  } finally {
    await Promise.all(services.map((service) => service.stopService()));
  }
}
