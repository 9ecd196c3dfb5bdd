// Reads the local mail inbox, which receives the emulated functions' mail over SMTP.

import { randomUUID } from 'node:crypto';
import { INBOX_URL } from '../../dev/addresses.js';
import { waitUntil } from './waitUntil.js';

export function createUniqueEmail() {
  return `user-${randomUUID().slice(0, 13)}@example.org`;
}

export async function listEmails(address) {
  return (await fetch(`${INBOX_URL}/api/email?to.address=${encodeURIComponent(address)}`)).json();
}

/** Waits for a message to `address`, deletes it from the inbox and returns it. */
export async function takeEmail(address, subjectPattern = /./) {
  const email = await waitUntil(
    async () => (await listEmails(address)).findLast(({ subject }) => subjectPattern.test(subject)),
    `an email to ${address} matching ${subjectPattern}`,
  );
  await fetch(`${INBOX_URL}/api/email/${email.id}`, { method: 'DELETE' });
  return email;
}

export async function takeSignInCode(address) {
  return (await takeEmail(address, /Rostrum code/)).text.match(/\d{6}/)[0];
}
