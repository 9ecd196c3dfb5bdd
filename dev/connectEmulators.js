import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { getFunctionsUrl, PORTS, PROJECT_ID } from './addresses.js';

export function getDevConfig(host) {
  return {
    firebase: { apiKey: 'emulator', projectId: PROJECT_ID },
    publicBaseUrl: getFunctionsUrl(host),
    modelProviderName: 'your development server',
  };
}

export function connectEmulators({ auth, firestore, firestoreLite, functions }, host) {
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, PORTS.firestore);
  connectLiteEmulator(firestoreLite, host, PORTS.firestore);
  connectFunctionsEmulator(functions, host, PORTS.functions);
}
