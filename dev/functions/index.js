// The entry point that the Functions emulator loads.

import { createDevFunctions } from './createDevFunctions.js';
import { createTestControl } from './testControl.js';

const { functions, getContext } = createDevFunctions();

export const testControl = createTestControl({ functions, getContext });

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
