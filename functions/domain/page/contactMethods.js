import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { isValidEmail, normalizeEmail } from '../email.js';
import { formatWebUrl, parseWebUrl, trimPastedText } from './webUrl.js';

export const MAX_CONTACT_LENGTH = 500;
const HANDLE_PATTERN = /^@?([\p{L}\p{N}_][\p{L}\p{N}_.-]*)$/u;
const WHATSAPP_LINK_PATTERN = /^(https?:\/\/)?(wa\.me|(\w+\.)?whatsapp\.com)\//i;
const BLUESKY_HANDLE_PATTERN = /^@?[\w-]+\.bsky\.social$/i;

/**
 * A profile's URL is `https://<hosts[0]><profilePath><handle>`. A link on `shortLinkHost` has no
 * handle.
 */
const SOCIAL_NETWORKS = {
  instagram: { hosts: ['instagram.com'], profilePath: '/' },
  facebook: { hosts: ['facebook.com', 'fb.com'], profilePath: '/', shortLinkHost: 'fb.me' },
  x: { hosts: ['x.com', 'twitter.com'], profilePath: '/' },
  bluesky: { hosts: ['bsky.app'], profilePath: '/profile/', defaultDomain: '.bsky.social' },
  threads: { hosts: ['threads.com', 'threads.net'], profilePath: '/@' },
  tiktok: { hosts: ['tiktok.com'], profilePath: '/@' },
  youtube: { hosts: ['youtube.com'], profilePath: '/@', shortLinkHost: 'youtu.be' },
  linkedin: { hosts: ['linkedin.com'], profilePath: '/in/' },
};
const SOCIAL_TYPES = Object.keys(SOCIAL_NETWORKS);

export const CONTACT_TYPES = ['email', 'phone', 'website', 'address', ...SOCIAL_TYPES, 'whatsapp'];

function parseEmail(input) {
  const email = normalizeEmail(input.replace(/^mailto:/i, ''));
  if (!isValidEmail(email)) return null;
  const url = `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
  return { value: email, label: email, url };
}

function parsePhoneNumber(input, country) {
  const phoneNumber = parsePhoneNumberFromString(input, {
    defaultCountry: country,
    extract: false,
  });
  return phoneNumber?.isPossible() ? phoneNumber : null;
}

function parsePhone(input, country) {
  const phoneNumber = parsePhoneNumber(input.replace(/^tel:/i, ''), country);
  if (phoneNumber === null) return null;
  const isDomestic = phoneNumber.getPossibleCountries().includes(country);
  return {
    value: phoneNumber.ext ? phoneNumber.formatInternational() : phoneNumber.number,
    label: isDomestic ? phoneNumber.formatNational() : phoneNumber.formatInternational(),
    url: phoneNumber.getURI(),
  };
}

function parseWhatsApp(input, country) {
  const phoneNumber = parsePhoneNumber(input.replace(/^(https?:\/\/)?wa\.me\/\+?/i, '+'), country);
  // Group and channel links have no phone number.
  if (phoneNumber === null) return WHATSAPP_LINK_PATTERN.test(input) ? parseWebsite(input) : null;
  return {
    value: phoneNumber.number,
    label: phoneNumber.formatInternational(),
    url: `https://wa.me/${phoneNumber.number.slice(1)}`,
  };
}

function parseWebsite(input) {
  const url = parseWebUrl(input);
  return url && { value: url, label: formatWebUrl(url), url };
}

function buildSocialProfile(typedHandle, { hosts, profilePath, defaultDomain = '' }) {
  const handle = typedHandle.includes('.') ? typedHandle : typedHandle + defaultDomain;
  const label = `@${handle}`;
  return { value: label, label, url: `https://${hosts[0]}${profilePath}${handle}` };
}

function parseSocialUrl(input, network) {
  const website = parseWebsite(input);
  if (website === null) return null;
  const [, host, path] = /^https?:\/\/([^/?#]+)([^?#]*)/.exec(website.url);
  if (host === network.shortLinkHost) return website;
  if (!network.hosts.some((name) => host === name || host.endsWith(`.${name}`))) return null;
  const lastSegment = path.slice(network.profilePath.length).replace(/\/$/, '');
  const handle = path.startsWith(network.profilePath) && HANDLE_PATTERN.exec(lastSegment)?.[1];
  // Group, channel and profile.php?id= links have no handle, so they keep their whole URL.
  return handle && !handle.endsWith('.php') ? buildSocialProfile(handle, network) : website;
}

function parseSocialProfile(input, network) {
  const handle = HANDLE_PATTERN.exec(input)?.[1];
  return parseSocialUrl(input, network) ?? (handle ? buildSocialProfile(handle, network) : null);
}

const PARSERS = {
  email: parseEmail,
  phone: parsePhone,
  website: parseWebsite,
  whatsapp: parseWhatsApp,
  address: (input) => ({ value: input, label: input, url: null }),
};

function detectContactType(input, country) {
  if (WHATSAPP_LINK_PATTERN.test(input)) return 'whatsapp';
  if (BLUESKY_HANDLE_PATTERN.test(input)) return 'bluesky';
  return (
    SOCIAL_TYPES.find((type) => parseSocialUrl(input, SOCIAL_NETWORKS[type])) ??
    ['email', 'phone', 'website'].find((type) => PARSERS[type](input, country))
  );
}

/** Returns the member of CONTACT_TYPES that `type` names in any letter case, or undefined. */
function findContactType(type) {
  const name = type?.toLowerCase();
  return name === 'twitter' ? 'x' : CONTACT_TYPES.find((contactType) => contactType === name);
}

/**
 * Returns `{ type, value, label, url }`, or null when `input` is not a contact method of `type`.
 * Without a known `type`, the type is detected. `value` parses to the same result again.
 */
export function parseContactMethod(input, { type, country } = {}) {
  const text = trimPastedText(input);
  if (text === '' || text.length > MAX_CONTACT_LENGTH) return null;
  const resolvedType = findContactType(type) ?? detectContactType(text, country);
  if (resolvedType === undefined) return null;
  const network = SOCIAL_NETWORKS[resolvedType];
  const method = network ? parseSocialProfile(text, network) : PARSERS[resolvedType](text, country);
  return method && { type: resolvedType, ...method };
}
