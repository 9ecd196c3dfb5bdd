// React Native's URL class does not follow the URL standard, so a pattern gives the device and
// the server the same answer.
const WEB_URL_PATTERN =
  /^(?:(https?):\/\/)?((?:[\p{L}\p{N}-]+\.)+\p{L}[\p{L}\p{N}-]+(?::\d{1,5})?)([/?#][^\s<>"\\]*)?$/iu;

/** Removes surrounding whitespace and the invisible characters that phones add to copied text. */
export function trimPastedText(input) {
  return input.replace(/\p{Cf}/gu, '').trim();
}

/** Returns `input` as an http(s) URL, or null. Other schemes and credentials are rejected. */
export function parseWebUrl(input) {
  const match = WEB_URL_PATTERN.exec(trimPastedText(input));
  if (match === null) return null;
  const [, scheme = 'https', host, path = ''] = match;
  return `${scheme.toLowerCase()}://${host.toLowerCase()}${path}`;
}

/** Returns `url` as it is printed: without its scheme and trailing slash. */
export function formatWebUrl(url) {
  return url.replace(/^https?:\/\//, '').replace(/\/$/, '');
}
