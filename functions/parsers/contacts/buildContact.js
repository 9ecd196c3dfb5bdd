import { CHANNEL_FIELDS, SEND_CHANNELS } from '../../domain/contacts/channels.js';
import { findConsentRole } from '../../domain/contacts/columnRoles.js';
import { normalizeName, parseTags } from '../../domain/contacts/contactText.js';
import { SCOPES } from '../../domain/records/fields.js';
import { truncateText } from '../../domain/text.js';
import {
  extractEmail,
  extractPhone,
  isAcceptance,
  isMissing,
  isNo,
  isRefusal,
  isYes,
} from './cellValues.js';
import { createRowReader } from './createRowReader.js';

const MAX_CONSENT_TEXT_LENGTH = 1000;
const OPTED_OUT_STATUS_PATTERN =
  /unsub|opt(ed)?[ _-]?out|(not|non)[ _-]?subscribed|cleaned|bounc|complain|spam|^(dad[oa] )?(de )?baja$|do not (?!knock|call|walk|canvass)/i;

// ActBlue's "Mobile" column says whether the gift was made on a phone.
const isAddressCandidate = (cell) => !isMissing(cell) && !isYes(cell) && !isNo(cell);

function findFirstValue(cells, extractValue) {
  for (const cell of cells) {
    const value = extractValue(cell);
    if (value) return value;
  }
  return null;
}

function readName(readRole) {
  // Unlike an address, a name can be "Na", "Nan" or "Null".
  const readPart = (role) => readRole(role).find((cell) => !/^(#?n\/a|[-–—]+)$/i.test(cell));
  const joinedName = ['first_name', 'last_name', 'second_last_name'].map(readPart).join(' ');
  const nameBeforeAddress = readRole('email')[0]?.match(/^"?([^<@"]+)"?\s?</)?.[1] ?? '';
  return normalizeName(readPart('name') || joinedName.trim() || nameBeforeAddress);
}

function readChannelValues(readRole, { channel, consentRole }) {
  const { consent, consentRecord, optOut } = CHANNEL_FIELDS[channel];
  const consentCells = readRole(consentRole);
  // An opt-out column holds a flag or a time, so anything but "no" counts.
  const optOutCells = [...readRole(`${channel}_opt_out`), ...readRole('all_opt_out')];
  const values = {
    [consent]: consentCells.some(isAcceptance) && !consentCells.some(isRefusal),
    [optOut]:
      optOutCells.some((cell) => !isNo(cell) && !isMissing(cell)) ||
      readRole(`${channel}_status`).some(
        (cell) => isRefusal(cell) || OPTED_OUT_STATUS_PATTERN.test(cell),
      ),
  };
  const [instant, source, wording] = ['time', 'source', 'wording'].map((part) =>
    truncateText(readRole(`${channel}_consent_${part}`)[0] ?? '', MAX_CONSENT_TEXT_LENGTH),
  );
  const isIsoInstant = /^\d{4}-\d\d-\d\dT.*Z$/.test(instant) && !Number.isNaN(Date.parse(instant));
  return isIsoInstant && source
    ? { ...values, [consentRecord]: { at: instant, source, wording } }
    : values;
}

/**
 * Returns `buildContact(cells)`, which gives `{ name, contact?, problem? }`. A row without a usable
 * address has no `contact`, and `problem` is `{ reason, value }`.
 */
export function createContactBuilder(columns, country) {
  const { readCells, readPhoneCells } = createRowReader(columns);
  const channelRoles = SEND_CHANNELS.map((channel) => ({
    channel,
    consentRole: findConsentRole(columns, channel),
  }));

  return function buildContact(cells) {
    const readRole = (role) => readCells(cells, role);
    const name = readName(readRole);
    const emailCells = readRole('email').filter(isAddressCandidate);
    const phoneCells = readPhoneCells(cells).filter(isAddressCandidate);
    const email = findFirstValue(emailCells, extractEmail);
    // A sign-up sheet often has one column for either kind of address.
    const phone = findFirstValue(
      [...phoneCells, ...emailCells.filter((cell) => !cell.includes('@'))],
      (cell) => extractPhone(cell, country),
    );
    const problem =
      (!email && emailCells.length > 0 && { reason: 'invalid_email', value: emailCells[0] }) ||
      (!phone && phoneCells.length > 0 && { reason: 'invalid_phone', value: phoneCells[0] });
    if (!email && !phone) return { name, problem: problem || { reason: 'no_address', value: '' } };

    // Google marks its own groups, such as "* myContacts", with an asterisk.
    const tags = parseTags(readRole('tags').join(',')).filter((tag) => !tag.startsWith('* '));
    const scopes = SCOPES.filter((scope) => readRole('scopes')[0]?.toLowerCase().includes(scope));
    const channelValues = channelRoles.map((roles) => readChannelValues(readRole, roles));
    const contact = Object.assign(
      { name, email, phone, tags },
      scopes.length > 0 && { scopes },
      ...channelValues,
    );
    return { name, contact, problem };
  };
}
