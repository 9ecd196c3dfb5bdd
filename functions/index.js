// The production entry point.

import { initializeApp } from 'firebase-admin/app';
import { createProductionAdapters } from './adapters/index.js';
import { createFunctions } from './createFunctions.js';

const { functions } = createFunctions({
  firebaseApp: initializeApp(),
  settings: process.env,
  createAdapters: createProductionAdapters,
  secrets: ['SIGNING_SECRET', 'SMTP_URL', 'MODEL_API_KEY', 'KANNEL_PASSWORD', 'SMS_WEBHOOK_SECRET'],
});

// Firebase deploys named exports. A test compares this list with FUNCTION_DEFINITIONS.
export const {
  accountDeletion,
  adapt,
  addNewsSource,
  applySuppressionRequest,
  changePageSlug,
  checkPageSlug,
  confirmPhoneCode,
  createProfile,
  deleteAccount,
  deleteUnusedAssets,
  deliverCampaign,
  draft,
  emailSettings,
  exportAccount,
  getAccountStatus,
  getPageVersion,
  getPublishedPage,
  getServerTime,
  importContacts,
  listDeliveries,
  listPageVersions,
  p,
  ping,
  previewContactImport,
  publishPage,
  publishPageEvents,
  refreshNews,
  refreshNewsBatch,
  removeNewsSource,
  reportOutput,
  requestCode,
  requestPhoneCode,
  resendCampaign,
  reviewCampaign,
  rewrite,
  runDueJobs,
  sendCampaign,
  sendInboxReply,
  sendTestMessage,
  smsWebhook,
  stopCampaign,
  summarise,
  unpublishPage,
  unsubscribe,
  updateRole,
  verifyCode,
} = functions;
