// The production entry point.

import { initializeApp } from 'firebase-admin/app';
import { createProductionAdapters } from './adapters/index.js';
import { createFunctions } from './createFunctions.js';

const { functions } = createFunctions({
  firebaseApp: initializeApp(),
  settings: process.env,
  createAdapters: createProductionAdapters,
  secrets: ['SIGNING_SECRET', 'SMTP_URL', 'MODEL_API_KEY'],
});

// Firebase deploys named exports. A test compares this list with FUNCTION_DEFINITIONS.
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
