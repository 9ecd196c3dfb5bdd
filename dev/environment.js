import { getFunctionsUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from './addresses.js';

/** Keeps the Firebase CLI, the Admin SDK and Expo from contacting cloud hosts. */
export const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Points the Admin SDK at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  CLOUD_TASKS_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.tasks}`,
};

/** The server's settings in development. The environment overrides each one. */
export const DEV_SETTINGS = {
  PUBLIC_BASE_URL: getFunctionsUrl(),
  SIGNING_SECRET: 'development-signing-secret',
  OPERATOR_EMAIL: 'operator@example.org',
  SMTP_URL: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}?ignoreTLS=true`,
  MAIL_FROM_ADDRESS: 'rostrum@example.org',
};

/** Without a serviceAccountId, enqueueing a task requests the cloud metadata address. */
export function getAppOptions(projectId = PROJECT_ID) {
  return { projectId, serviceAccountId: `emulator@${projectId}.iam.gserviceaccount.com` };
}
