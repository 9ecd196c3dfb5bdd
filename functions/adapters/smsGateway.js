// The SmsGateway interface, for Kannel. `sendSms({ from, to, text })` never rejects: it resolves to
// `{ outcome, reason? }`, where `outcome` is 'sent', 'transient', 'failed' or 'unconfirmed'.

import { measureSms } from '../domain/channels/measureSms.js';
import { SECOND_MS } from '../domain/time.js';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
const CONNECT_ERROR_CODES = [
  'ECONNREFUSED',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
  'UND_ERR_CONNECT_TIMEOUT',
];

function classifyStatus(status) {
  if (status === 202) return { outcome: 'sent' };
  if (status === 503) return { outcome: 'transient', reason: 'server_busy' };
  // A proxy answers these after it may have forwarded the request.
  if (status === 502 || status === 504)
    return { outcome: 'unconfirmed', reason: 'connection_lost' };
  return { outcome: 'failed', reason: status === 403 ? 'sender_rejected' : 'message_rejected' };
}

export function createSmsGateway({ baseUrl, username, password }) {
  async function sendSms({ from, to, text }) {
    const { encoding, isOverLimit } = measureSms(text);
    // Kannel would drop the excess, which holds the opt-out text, and still answer 202.
    if (isOverLimit) return { outcome: 'failed', reason: 'too_long' };
    const coding = encoding === 'UCS-2' ? '2' : '0';
    const query = new URLSearchParams({
      username,
      password,
      from,
      to,
      text,
      coding,
      charset: 'UTF-8',
    });
    try {
      const response = await fetch(`${baseUrl}/cgi-bin/sendsms?${query}`, {
        redirect: 'manual',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      await response.text();
      return classifyStatus(response.status);
    } catch (error) {
      return CONNECT_ERROR_CODES.includes(error.cause?.code)
        ? { outcome: 'transient', reason: 'server_unreachable' }
        : { outcome: 'unconfirmed', reason: 'connection_lost' };
    }
  }
  return { sendSms };
}
