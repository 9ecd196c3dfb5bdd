import nodemailer from 'nodemailer';
import { SMTP_TIMEOUTS } from './mailer.js';

export const SMTP_CONNECTION_COUNT = 14;

// The enhanced status codes (RFC 3463, 7505) and the usual wording for a mailbox that does not exist.
// "Mailbox unavailable", 5.1.2 and 5.2.1 are absent: policy, DNS faults and rate limits cause them too.
const UNKNOWN_ADDRESS_PATTERN =
  /[ #-]5\.1\.(1|6|10)(?![.\d])|no such (user|mailbox|recipient)|unknown (user|recipient)|(user|mailbox|recipient) (unknown|not found|does not exist)/i;
// Servers also refuse a sender, or a relay, only at RCPT TO. That says nothing about the recipient.
const POLICY_PATTERN =
  /\b(5\.7\.\d|sender|relay(ing| access| not)|policy|spam|blocked|bl[ao]cklist|authenticat)/i;
const QUOTED_ADDRESS_PATTERN = /\S+@\S+/g;

function getRejectionReason({ command, response }) {
  if (command === 'DATA') return 'message_rejected';
  const reply = response.replace(QUOTED_ADDRESS_PATTERN, '');
  if (command !== 'RCPT TO' || POLICY_PATTERN.test(reply)) return 'sender_rejected';
  return UNKNOWN_ADDRESS_PATTERN.test(reply) ? 'address_unknown' : 'address_rejected';
}

/** Maps a nodemailer error to `{ outcome, reason }`. SMTP 4xx is transient and 5xx permanent. */
function classifySmtpError(error, isBodyTransmitted) {
  if (error.responseCode >= 500) return { outcome: 'failed', reason: getRejectionReason(error) };
  if (error.responseCode >= 400) return { outcome: 'transient', reason: 'server_busy' };
  // Without a reply to the body, the server may have accepted the message.
  return isBodyTransmitted
    ? { outcome: 'unconfirmed', reason: 'connection_lost' }
    : { outcome: 'transient', reason: 'server_unreachable' };
}

/** A nodemailer 'stream' plugin. The SMTP client reads the message only after DATA is accepted. */
function reportBodyEnd(mail, callback) {
  mail.message.processFunc((stream) => stream.once('end', mail.data.onBodyEnd));
  callback();
}

/** `openSession` starts a connection pool. Its `sendMail` resolves to `{ outcome, reason? }`. */
export function createCampaignMailer({ smtpUrl, fromAddress }) {
  function openSession() {
    const transport = nodemailer.createTransport({
      url: smtpUrl,
      pool: true,
      maxConnections: SMTP_CONNECTION_COUNT,
      // The worker counts and schedules every retry itself.
      maxRequeues: 0,
      ...SMTP_TIMEOUTS,
    });
    transport.use('stream', reportBodyEnd);

    async function sendMail({ fromName, ...message }) {
      let isBodyTransmitted = false;
      const onBodyEnd = () => (isBodyTransmitted = true);
      try {
        await transport.sendMail({
          ...message,
          from: { name: fromName, address: fromAddress },
          onBodyEnd,
        });
        return { outcome: 'sent' };
      } catch (error) {
        return classifySmtpError(error, isBodyTransmitted);
      }
    }
    return { connectionCount: SMTP_CONNECTION_COUNT, sendMail, close: () => transport.close() };
  }
  return { openSession };
}
