import { z } from 'zod';
import { normalizeCode } from '../../domain/auth/signInCode.js';
import { FINAL_STATUSES, RESENDABLE_STATUSES } from '../../domain/campaigns/deliveryStatus.js';
import { DAY_MS, HOUR_MS } from '../../domain/time.js';
import { defineCallable, idSchema } from '../../server/callable.js';
import { createLazyHandler } from '../../server/createLazyHandler.js';
import { defineHttpFunction, defineTaskFunction, defineWebhook } from '../../server/triggers.js';
import { enqueueDueCampaigns } from './enqueueDueCampaigns.js';
import { CAMPAIGN_JOBS } from './references.js';
import { SMS_ROUTES } from './smsRoutes.js';

const AUDIENCE_OPTIONS = { memory: '1GiB', concurrency: 4 };

const campaignSchema = z.object({ campaign_id: idSchema });
const runSchema = campaignSchema.extend({ run_number: z.int().min(0) });
const phoneSchema = z.object({ phone: z.e164() });
const instantSchema = z.iso.datetime().transform((instant) => new Date(instant));

export const functions = {
  reviewCampaign: defineCallable({
    ...AUDIENCE_OPTIONS,
    inputSchema: campaignSchema,
    handler: createLazyHandler(() => import('./reviewCampaign.js'), 'reviewCampaign'),
  }),
  sendCampaign: defineCallable({
    ...AUDIENCE_OPTIONS,
    inputSchema: runSchema.extend({
      review_hash: z.string().max(64),
      scheduled_at: instantSchema.nullish(),
    }),
    handler: createLazyHandler(() => import('./sendCampaign.js'), 'sendCampaign'),
  }),
  resendCampaign: defineCallable({
    inputSchema: runSchema.extend({ delivery_status: z.enum(RESENDABLE_STATUSES) }),
    handler: createLazyHandler(() => import('./resendCampaign.js'), 'resendCampaign'),
  }),
  stopCampaign: defineCallable({
    inputSchema: campaignSchema,
    handler: createLazyHandler(() => import('./stopCampaign.js'), 'stopCampaign'),
  }),
  sendTestMessage: defineCallable({
    rateLimit: { maxCount: 30, windowMs: HOUR_MS },
    inputSchema: campaignSchema,
    handler: createLazyHandler(() => import('./sendTestMessage.js'), 'sendTestMessage'),
  }),
  requestPhoneCode: defineCallable({
    rateLimit: { maxCount: 5, windowMs: DAY_MS },
    inputSchema: phoneSchema,
    handler: createLazyHandler(() => import('./testPhone.js'), 'requestPhoneCode'),
  }),
  confirmPhoneCode: defineCallable({
    inputSchema: phoneSchema.extend({ code: z.string().max(64).transform(normalizeCode) }),
    handler: createLazyHandler(() => import('./testPhone.js'), 'confirmPhoneCode'),
  }),
  listDeliveries: defineCallable({
    inputSchema: campaignSchema.extend({
      delivery_status: z.enum(FINAL_STATUSES),
      cursor: idSchema.nullish(),
    }),
    handler: createLazyHandler(() => import('./listDeliveries.js'), 'listDeliveries'),
  }),
  deliverCampaign: defineTaskFunction({
    ...AUDIENCE_OPTIONS,
    timeoutSeconds: 600,
    // enqueueDueCampaigns retries a job once its lease has expired.
    retryConfig: { maxAttempts: 1 },
    handler: createLazyHandler(() => import('./worker/deliverCampaign.js'), 'deliverCampaign'),
  }),
  unsubscribe: defineHttpFunction({
    handler: createLazyHandler(() => import('./handleUnsubscribe.js'), 'handleUnsubscribe'),
  }),
  smsWebhook: defineWebhook({
    handler: createLazyHandler(() => import('./handleSmsWebhook.js'), 'handleSmsWebhook'),
  }),
};

export const scheduledJobs = [enqueueDueCampaigns];
export const profileOwnedCollections = [CAMPAIGN_JOBS, SMS_ROUTES];
export const fieldOverrides = [
  { collectionGroup: CAMPAIGN_JOBS, fieldPath: 'message', indexes: [] },
];
