import { AppError } from '../../domain/errors.js';
import { computeContentHash } from '../../domain/hash.js';
import { buildUpdateData } from '../../server/records.js';
import { loadEnvelope } from './loadEnvelope.js';
import { openSender } from './openSender.js';
import { getCampaignReferences } from './references.js';
import { requireSenderNumber } from './smsRoutes.js';

/** Sends to the account's own address or confirmed number. The caller cannot name another. */
export async function sendTestMessage(context, request) {
  const { envelope, senderSettings } = await loadEnvelope(context, request);
  const { message } = envelope;
  const owner = {
    name: request.profile.display_name,
    email: request.email,
    phone: senderSettings.test_phone,
  };
  if (message.channel === 'sms') requireSenderNumber(context, request.profile);
  if (message.channel === 'sms' && owner.phone === null) {
    throw new AppError('phone_unconfirmed', 'A test SMS requires a confirmed test_phone');
  }

  const sender = openSender(context, {
    ...envelope,
    message: { ...message, subject: `[Test] ${message.subject}` },
  });
  const { outcome, reason } = await sender.sendToContact(owner).finally(sender.close);
  if (outcome !== 'sent')
    throw new AppError('test_failed', `The test ended as ${outcome}: ${reason}`);

  const now = context.clock.now();
  const lastTest = { at: now.toISOString(), message_hash: computeContentHash(message) };
  await getCampaignReferences(context, envelope).campaign.update(
    buildUpdateData(now, { last_test: lastTest }),
  );
  return { address: message.channel === 'sms' ? owner.phone : owner.email };
}
