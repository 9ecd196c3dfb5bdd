import { ROLES } from '../../functions/domain/profile/collections.js';
import { seedAccount } from './seedAccount.js';

export const TEST_LOGINS = ROLES.map((role) => ({ role, email: `${role}@example.org` }));

/** Creates each test login that does not exist yet, so edits survive a restart. */
export async function seedTestLogins(context) {
  for (const login of TEST_LOGINS) {
    const { users } = await context.auth.getUsers([{ email: login.email }]);
    if (users.length === 0) await seedAccount(context, login);
  }
}
