import { requireSetting } from '../server/config.js';
import { createCampaignAdapters } from './campaignAdapters.js';
import { createFeedClient } from './feedClient.js';
import { createGazetteer } from './gazetteer.js';
import { createLanguageModel } from './languageModel.js';
import { createMailer } from './mailer.js';
import { createPushChannel } from './pushChannel.js';
import { createTaskQueue } from './taskQueue.js';

export function createProductionAdapters({ settings, firebaseApp, firestore }) {
  const clock = { now: () => new Date() };
  return {
    clock,
    pushChannel: createPushChannel({ firestore, clock }),
    mailer: createMailer({
      smtpUrl: requireSetting(settings, 'SMTP_URL'),
      fromAddress: requireSetting(settings, 'MAIL_FROM_ADDRESS'),
    }),
    languageModel: createLanguageModel({
      baseUrl: settings.MODEL_BASE_URL,
      modelName: settings.MODEL_BASE_URL && requireSetting(settings, 'MODEL_NAME'),
      apiKey: settings.MODEL_API_KEY,
    }),
    taskQueue: createTaskQueue(firebaseApp),
    feedClient: createFeedClient(),
    gazetteer: createGazetteer(),
    ...createCampaignAdapters(settings),
  };
}
