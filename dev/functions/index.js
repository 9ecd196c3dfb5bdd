// The entry point that the Functions emulator loads.

import { createDevFunctions } from './createDevFunctions.js';
import { createTestControl } from './testControl.js';

const { functions, getContext } = createDevFunctions();

export const testControl = createTestControl({ functions, getContext });

export const {
  accountDeletion,
  adapt,
  changePageSlug,
  checkPageSlug,
  createProfile,
  deleteAccount,
  draft,
  emailSettings,
  exportAccount,
  getPageVersion,
  getPublishedPage,
  listPageVersions,
  p,
  ping,
  publishPage,
  publishPageEvents,
  reportOutput,
  requestCode,
  rewrite,
  runDueJobs,
  sendInboxReply,
  unpublishPage,
  updateRole,
  verifyCode,
} = functions;
