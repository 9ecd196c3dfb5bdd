// `npm run dev`: the emulators, the mail inbox and Expo on the development entry point.

import { parseArgs } from 'node:util';
import { execa } from 'execa';
import { getFunctionsUrl, INBOX_URL, LOOPBACK_HOST, PORTS, PREVIEW_URL } from './addresses.js';
import { OFFLINE_ENVIRONMENT } from './environment.js';
import { createDevFunctions } from './functions/createDevFunctions.js';
import { findLanAddress, forwardBackendPorts } from './lanAccess.js';
import { DATA_DIRECTORY, getExpoArgs, runWithServices, startBackend } from './processes.js';
import { seedTestLogins, TEST_LOGINS } from './seed/testLogins.js';

const SCHEDULE_INTERVAL_MS = 30_000;

const { values: flags } = parseArgs({
  options: { lan: { type: 'boolean' }, 'live-feeds': { type: 'boolean' } },
});
const host = flags.lan ? findLanAddress() : LOOPBACK_HOST;
const environment = {
  PUBLIC_BASE_URL: getFunctionsUrl(host),
  ...(flags['live-feeds'] && { LIVE_FEEDS: 'true' }),
};

function printAddresses() {
  console.log(`
Rostrum is running. Press Ctrl+C to stop; data and logs stay in ${DATA_DIRECTORY}/.

  Browser preview  ${PREVIEW_URL}
  Phone            ${flags.lan ? `exp://${host}:${PORTS.expo}` : 'restart with: npm run dev -- --lan'}
  Mail inbox       ${INBOX_URL} (sign-in codes arrive here)
  Functions        ${environment.PUBLIC_BASE_URL}
  Firestore, Auth  ${host}:${PORTS.firestore}, ${host}:${PORTS.auth}
  Language model   ${process.env.MODEL_BASE_URL ?? 'stand-in (set MODEL_BASE_URL and MODEL_NAME for a real one)'}
  Test logins      ${TEST_LOGINS.map(({ email }) => email).join(', ')}
`);
}

/** The emulator never fires scheduled functions. */
function startScheduler(functions) {
  return setInterval(() => functions.runDueJobs.run().catch(console.error), SCHEDULE_INTERVAL_MS);
}

console.log('Starting the emulators and the mail inbox…');
await runWithServices(startBackend({ isPersistent: true, environment }), async (cancelSignal) => {
  const { functions, getContext } = createDevFunctions({
    settings: { ...process.env, ...environment },
  });
  await seedTestLogins(getContext());
  if (flags.lan) forwardBackendPorts(host);
  const scheduler = startScheduler(functions);
  printAddresses();
  const env = {
    ...OFFLINE_ENVIRONMENT,
    EXPO_PUBLIC_DEV_HOST: host,
    ...(flags.lan && { REACT_NATIVE_PACKAGER_HOSTNAME: host }),
  };
  const { exitCode } = await execa('expo', getExpoArgs(flags.lan), {
    env,
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
    cancelSignal,
  });
  process.exitCode = cancelSignal.aborted ? 0 : exitCode;
  clearInterval(scheduler);
  console.log('Saving data and stopping…');
});
// Forwarded connections and the Admin SDK's channels would keep the process alive.
process.exit();
