import { randomUUID } from 'node:crypto';
import { consumeCode } from './emailCodes.js';

async function findOrCreateUser(auth, email) {
  const [existingUser] = (await auth.getUsers([{ email }])).users;
  if (existingUser?.emailVerified) return existingUser;
  // An unverified user came from Firebase's public sign-up API, and its creator holds a password.
  if (existingUser) await auth.deleteUser(existingUser.uid);
  return auth.createUser({ uid: randomUUID(), email, emailVerified: true });
}

export async function verifySignInCode(context, { input }) {
  await consumeCode(context, { purpose: 'sign_in', address: input.email, code: input.code });
  const user = await findOrCreateUser(context.auth, input.email);
  return { token: await context.auth.createCustomToken(user.uid) };
}
