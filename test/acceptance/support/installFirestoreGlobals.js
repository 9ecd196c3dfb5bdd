import NodeXmlHttpRequest from 'xhr2';

class XmlHttpRequest extends NodeXmlHttpRequest {
  // xhr2 warns about the empty body that the SDK sends with a GET.
  send(body) {
    super.send(body || null);
  }
}

/**
 * Lets Firestore's React Native build run in Node. Its Node build is no substitute: the emulator
 * corrupts gRPC listen streams (github.com/firebase/firebase-tools/issues/8654).
 */
export function installFirestoreGlobals() {
  globalThis.XMLHttpRequest = XmlHttpRequest;
  // Closing a stream starts a 45 s timer that the SDK never clears.
  const nodeSetTimeout = globalThis.setTimeout;
  globalThis.setTimeout = (...args) => nodeSetTimeout(...args).unref();
}
