import nodemailer from 'nodemailer';
import { SECOND_MS } from '../domain/time.js';

export const SMTP_TIMEOUTS = {
  connectionTimeout: 10 * SECOND_MS,
  greetingTimeout: 10 * SECOND_MS,
  socketTimeout: 20 * SECOND_MS,
};

/** Sends single messages. From is always `fromAddress`, so SPF and DKIM stay aligned. */
export function createMailer({ smtpUrl, fromAddress }) {
  const transport = nodemailer.createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS });
  return {
    /** Takes a nodemailer message, with `fromName` instead of `from`. */
    sendMail: ({ fromName = 'Rostrum', ...message }) =>
      transport.sendMail({ ...message, from: { name: fromName, address: fromAddress } }),
  };
}
