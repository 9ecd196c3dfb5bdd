import { normalizeEmail } from '../email.js';
import { computeContentHash } from '../hash.js';

const SUBADDRESS_PATTERN = /\+[^@]*(?=@)/;

/** Ignores case and an email's "+tag", both of which reach the same mailbox. */
function getBlockId(address) {
  return computeContentHash(normalizeEmail(address).replace(SUBADDRESS_PATTERN, ''));
}

/** Returns the BLOCKED_SENDERS records that block a sender, one for each of their addresses. */
export function buildBlockRecords({ email, phone }) {
  return [email, phone].filter(Boolean).map((address) => ({ id: getBlockId(address), address }));
}
