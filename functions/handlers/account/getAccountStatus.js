/**
 * Firebase signs a device out in the same way after an expiry and after a deletion, so the device
 * asks which it was. A profile id is random, so the response reveals nothing about an address.
 */
export async function getAccountStatus({ auth }, { input }) {
  const { users } = await auth.getUsers([{ uid: input.profile_id }]);
  return { is_deleted: users.length === 0 };
}
