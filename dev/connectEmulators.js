import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { getFunctionsUrl, PORTS, PROJECT_ID } from './addresses.js';

export function getDevConfig(host) {
  return {
    firebase: { apiKey: 'emulator', projectId: PROJECT_ID },
    publicBaseUrl: getFunctionsUrl(host),
    modelProviderName: 'your development server',
  };
}

export function connectEmulators({ auth, firestore, functions }, host) {
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, PORTS.firestore);
  connectFunctionsEmulator(functions, host, PORTS.functions);
}
