import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { SECOND_MS } from '../../../functions/domain/time.js';
import { convertAuthError, convertCallableError } from './convertErrors.js';
import { createRemoteStore } from './createRemoteStore.js';

const DEFAULT_CALL_TIMEOUT_MS = 30 * SECOND_MS;

/** Wraps the Firebase SDK instances that an entry point has initialised. */
export function createBackend({ auth, firestore, firestoreLite, functions }) {
  return {
    /** Calls `listener({ uid, email })`, or `listener(null)`, now and on every change. */
    subscribeToUser: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && { uid: user.uid, email: user.email })),

    async signIn(token) {
      try {
        await signInWithCustomToken(auth, token);
      } catch (error) {
        throw convertAuthError(error);
      }
    },

    signOut: () => signOut(auth),

    async callFunction(name, input, { timeoutMs = DEFAULT_CALL_TIMEOUT_MS } = {}) {
      try {
        return (await httpsCallable(functions, name, { timeout: timeoutMs })(input)).data;
      } catch (error) {
        throw convertCallableError(error);
      }
    },

    createRemoteStore: (profileId) => createRemoteStore({ firestore, firestoreLite }, profileId),
  };
}
