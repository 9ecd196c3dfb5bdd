import { getFunctionsUrl } from '../../dev/addresses.js';

/** Runs an action of dev/functions/testControl.js in the Functions emulator. */
export async function runServerAction(action, input = {}) {
  const response = await fetch(`${getFunctionsUrl()}/testControl`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ action, input }),
  });
  if (!response.ok)
    throw new Error(`${action} failed with ${response.status}: ${await response.text()}`);
  return (await response.json()).result;
}
