import { DEFAULT_SMS_HOURS } from '../domain/campaigns/schedule.js';
import { requireSetting } from '../server/config.js';
import { createCampaignMailer } from './campaignMailer.js';
import { createSmsGateway } from './smsGateway.js';

const CLOCK_TIME_PATTERN = /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

function parseSmsHours(setting) {
  const [start, end] = setting.split('-');
  if (!CLOCK_TIME_PATTERN.test(start) || !CLOCK_TIME_PATTERN.test(end) || start >= end) {
    throw new Error(
      `Setting SMS_HOURS must be an ascending range such as 09:00-20:00, got ${setting}`,
    );
  }
  return { start, end };
}

function createConfiguredSmsGateway(settings) {
  // Without the webhook no STOP would be honoured.
  requireSetting(settings, 'SMS_WEBHOOK_SECRET');
  return createSmsGateway({
    baseUrl: settings.KANNEL_URL.replace(/\/+$/, ''),
    username: requireSetting(settings, 'KANNEL_USERNAME'),
    password: requireSetting(settings, 'KANNEL_PASSWORD'),
  });
}

/** `smsGateway` is null unless KANNEL_URL is set. */
export function createCampaignAdapters(settings) {
  return {
    campaignMailer: createCampaignMailer({
      smtpUrl: requireSetting(settings, 'SMTP_URL'),
      fromAddress: requireSetting(settings, 'MAIL_FROM_ADDRESS'),
    }),
    smsGateway: settings.KANNEL_URL ? createConfiguredSmsGateway(settings) : null,
    defaultSmsSenderNumber: settings.SMS_SENDER_NUMBER || null,
    smsHours: settings.SMS_HOURS ? parseSmsHours(settings.SMS_HOURS) : DEFAULT_SMS_HOURS,
  };
}
