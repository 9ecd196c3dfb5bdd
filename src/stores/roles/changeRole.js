import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { PLANS } from '../../../functions/domain/plan/collections.js';
import { PROFILE } from '../../../functions/domain/profile/collections.js';
import { SINGLETON_ID } from '../../../functions/domain/records/defineCollection.js';

/** `values` holds `role` and any profile dates that change with it. */
export async function changeRole(workspace, values) {
  const { profile } = await workspace.callFunction('updateRole', values);
  workspace.getStore(PROFILE).receiveRecords([profile]);
}

/** Only the server knows the published election date, which may be later than the profile's, or null. */
function mayEndPublishedRace(workspace, plans) {
  const page = workspace.getStore(PUBLIC_PAGE).getRecord(SINGLETON_ID);
  return page?.status === 'published' && plans.some(({ result }) => result === 'lost');
}

/**
 * Applies the result of buildLifeEventChanges. The server call comes first, so a failure changes
 * nothing on the device. Every write is idempotent, so a retry is safe.
 */
export async function applyLifeEvent(workspace, { role, profile, page, plans }) {
  const keepsRole = role === workspace.getProfile().role;
  if (keepsRole && !mayEndPublishedRace(workspace, plans)) {
    workspace.getStore(PROFILE).updateRecord(workspace.profileId, profile);
  } else {
    await changeRole(workspace, { role, ...profile });
  }
  if (page) workspace.getStore(PUBLIC_PAGE).saveRecords([{ ...page, id: SINGLETON_ID }]);
  workspace.getStore(PLANS).saveRecords(plans);
}
