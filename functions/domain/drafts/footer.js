/** Returns the disclaimer and disclosure lines for `channel`. An SMS has no room for them. */
export function getFooter(draft, channel) {
  return channel === 'sms'
    ? ''
    : [draft.disclaimer, draft.ai_disclosure].filter(Boolean).join('\n');
}

export function appendFooter(text, footer) {
  return footer ? `${text.trimEnd()}\n\n${footer}` : text;
}
