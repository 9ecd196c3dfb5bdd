import { createEmailRenderer } from '../../domain/campaigns/renderEmail.js';
import { renderSms } from '../../domain/campaigns/renderSms.js';
import { isValidEmail } from '../../domain/email.js';
import { buildUnsubscribeUrl } from './unsubscribeToken.js';

const SMS_CONNECTION_COUNT = 5;
const E164_PATTERN = /^\+[1-9]\d{6,14}$/;
// The rules cannot check an address's form, and a list of addresses would reach several people.
const INVALID_ADDRESS_RESULT = { outcome: 'failed', reason: 'address_rejected' };

function openEmailSender({ campaignMailer, config }, { profile_id, message, reply_to }) {
  const { sendMail, ...session } = campaignMailer.openSession();
  const renderEmail = createEmailRenderer(message);
  async function sendToContact({ name, email }) {
    if (!isValidEmail(email)) return INVALID_ADDRESS_RESULT;
    const unsubscribeUrl = buildUnsubscribeUrl(config, { profileId: profile_id, email });
    return sendMail({
      ...renderEmail({ name, unsubscribeUrl }),
      fromName: message.sender_name,
      to: email,
      replyTo: reply_to,
      headers: {
        // Unfolded, because some receivers ignore a List-Unsubscribe whose URL is on a second line.
        'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      },
    });
  }
  return { ...session, sendToContact };
}

function openSmsSender({ smsGateway }, { message, sender_number }) {
  async function sendToContact({ name, phone }) {
    if (!E164_PATTERN.test(phone)) return INVALID_ADDRESS_RESULT;
    if (smsGateway === null) return { outcome: 'failed', reason: 'server_unreachable' };
    return smsGateway.sendSms({ from: sender_number, to: phone, text: renderSms(message, name) });
  }
  return { connectionCount: SMS_CONNECTION_COUNT, sendToContact, close() {} };
}

/**
 * Returns `{ connectionCount, sendToContact, close }` for the message's channel.
 *
 * @param envelope `{ profile_id, message, reply_to, sender_number }`, as a job stores it.
 */
export function openSender(context, envelope) {
  return envelope.message.channel === 'email'
    ? openEmailSender(context, envelope)
    : openSmsSender(context, envelope);
}
