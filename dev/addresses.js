// Where the local services listen. firebase.dev.json holds the same emulator ports.

export const PROJECT_ID = 'demo-rostrum';
export const LOOPBACK_HOST = '127.0.0.1';
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  tasks: 9499,
  smtp: 1025,
  inbox: 1080,
  expo: 8081,
};

export const getFunctionsUrl = (host = LOOPBACK_HOST) =>
  `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
export const INBOX_URL = `http://${LOOPBACK_HOST}:${PORTS.inbox}`;
export const PREVIEW_URL = `http://localhost:${PORTS.expo}`;
