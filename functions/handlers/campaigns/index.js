import { z } from 'zod';
import { normalizeCode } from '../../domain/auth/signInCode.js';
import { FINAL_STATUSES, RESENDABLE_STATUSES } from '../../domain/campaigns/deliveryStatus.js';
import { DAY_MS, HOUR_MS } from '../../domain/time.js';
import { defineCallable, idSchema } from '../../server/callable.js';
import { defineHttpFunction, defineTaskFunction } from '../../server/triggers.js';
import { enqueueDueCampaigns } from './enqueueDueCampaigns.js';
import { handleSmsWebhook } from './handleSmsWebhook.js';
import { handleUnsubscribe } from './handleUnsubscribe.js';
import { listDeliveries } from './listDeliveries.js';
import { CAMPAIGN_JOBS } from './references.js';
import { resendCampaign } from './resendCampaign.js';
import { reviewCampaign } from './reviewCampaign.js';
import { sendCampaign } from './sendCampaign.js';
import { sendTestMessage } from './sendTestMessage.js';
import { SMS_ROUTES } from './smsRoutes.js';
import { stopCampaign } from './stopCampaign.js';
import { confirmPhoneCode, requestPhoneCode } from './testPhone.js';
import { deliverCampaign } from './worker/deliverCampaign.js';

const AUDIENCE_OPTIONS = { memory: '1GiB', concurrency: 4 };

const campaignSchema = z.object({ campaign_id: idSchema });
const runSchema = campaignSchema.extend({ run_number: z.int().min(0) });
const phoneSchema = z.object({ phone: z.e164() });
const instantSchema = z.iso.datetime().transform((instant) => new Date(instant));

export const functions = {
  reviewCampaign: defineCallable({
    ...AUDIENCE_OPTIONS,
    inputSchema: campaignSchema,
    handler: reviewCampaign,
  }),
  sendCampaign: defineCallable({
    ...AUDIENCE_OPTIONS,
    inputSchema: runSchema.extend({
      review_hash: z.string().max(64),
      scheduled_at: instantSchema.nullish(),
    }),
    handler: sendCampaign,
  }),
  resendCampaign: defineCallable({
    inputSchema: runSchema.extend({ delivery_status: z.enum(RESENDABLE_STATUSES) }),
    handler: resendCampaign,
  }),
  stopCampaign: defineCallable({ inputSchema: campaignSchema, handler: stopCampaign }),
  sendTestMessage: defineCallable({
    rateLimit: { maxCount: 30, windowMs: HOUR_MS },
    inputSchema: campaignSchema,
    handler: sendTestMessage,
  }),
  requestPhoneCode: defineCallable({
    rateLimit: { maxCount: 5, windowMs: DAY_MS },
    inputSchema: phoneSchema,
    handler: requestPhoneCode,
  }),
  confirmPhoneCode: defineCallable({
    inputSchema: phoneSchema.extend({ code: z.string().max(64).transform(normalizeCode) }),
    handler: confirmPhoneCode,
  }),
  listDeliveries: defineCallable({
    inputSchema: campaignSchema.extend({
      delivery_status: z.enum(FINAL_STATUSES),
      cursor: idSchema.nullish(),
    }),
    handler: listDeliveries,
  }),
  deliverCampaign: defineTaskFunction({
    ...AUDIENCE_OPTIONS,
    timeoutSeconds: 600,
    // enqueueDueCampaigns retries a job once its lease has expired.
    retryConfig: { maxAttempts: 1 },
    handler: deliverCampaign,
  }),
  unsubscribe: defineHttpFunction({ handler: handleUnsubscribe }),
  smsWebhook: defineHttpFunction({ handler: handleSmsWebhook }),
};

export const scheduledJobs = [enqueueDueCampaigns];
export const profileOwnedCollections = [CAMPAIGN_JOBS, SMS_ROUTES];
export const fieldOverrides = [
  { collectionGroup: CAMPAIGN_JOBS, fieldPath: 'message', indexes: [] },
];
