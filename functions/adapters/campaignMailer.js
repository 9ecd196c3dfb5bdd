import nodemailer from 'nodemailer';
import { SMTP_TIMEOUTS } from './mailer.js';

export const SMTP_CONNECTION_COUNT = 14;

/** Maps a nodemailer error to `{ outcome, reason }`. SMTP 4xx is transient and 5xx permanent. */
function classifySmtpError({ responseCode, command }, isBodyTransmitted) {
  if (responseCode >= 500) {
    const reasonsByCommand = { 'RCPT TO': 'address_rejected', DATA: 'message_rejected' };
    return { outcome: 'failed', reason: reasonsByCommand[command] ?? 'sender_rejected' };
  }
  if (responseCode >= 400) return { outcome: 'transient', reason: 'server_busy' };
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
