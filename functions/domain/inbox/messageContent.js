const CONTENT_KEYS = ['source', 'name', 'email', 'phone', 'text'];

/** Returns `{ source, name, email, phone, text }`, each a string and '' when absent. */
export function getMessageContent(message) {
  const content = message.received ?? message.entered ?? {};
  return Object.fromEntries(CONTENT_KEYS.map((key) => [key, String(content[key] ?? '')]));
}

/** Returns the sender's name, or else their address, or else ''. */
export function getSenderLabel(message) {
  const { name, email, phone } = getMessageContent(message);
  return name || email || phone;
}
