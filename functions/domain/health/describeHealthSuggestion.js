// Users' text that lives in the domain because the server's weekly tip shows it too.

const countNoun = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

const NOUNS_BY_SCOPE = {
  campaign: { position: 'position', contact: 'supporter', audience: 'voters' },
  official: { position: 'commitment', contact: 'subscriber', audience: 'residents' },
};

const DESCRIBERS = {
  message: ({ missingCount }, nouns) => ({
    title: `Add ${countNoun(missingCount, nouns.position)}`,
    detail: `Three tell ${nouns.audience} where you stand`,
  }),
  presence: (suggestion, nouns) => ({
    title: 'Publish your page',
    detail: `Give ${nouns.audience} one place to find you`,
  }),
  audience: ({ currentCount, missingCount, link }, nouns) => ({
    title: link.name === 'page_qr_code' ? 'Share your QR code' : `Add ${nouns.contact}s`,
    detail: `You have ${currentCount} of ${countNoun(currentCount + missingCount, nouns.contact)}`,
  }),
  content: ({ missingCount, currentCount }) => ({
    title: `Publish ${countNoun(missingCount, 'post')}`,
    detail: `You published ${currentCount} in the last 14 days`,
  }),
  calendar: ({ missingCount, currentCount }) => ({
    title: `Add ${countNoun(missingCount, 'event')}`,
    detail: `You have ${currentCount} in the next 30 days`,
  }),
  awareness: ({ missingCount, currentCount }) => ({
    title: `Read ${countNoun(missingCount, 'article')}`,
    detail: `You opened ${currentCount} in the last 7 days`,
  }),
};

/** Returns `{ title, detail, summary }`; `summary` is the title with the points that it gains. */
export function describeHealthSuggestion(suggestion, scope = 'campaign') {
  const { title, detail } = DESCRIBERS[suggestion.dimension](suggestion, NOUNS_BY_SCOPE[scope]);
  const { gain } = suggestion;
  return {
    title,
    detail,
    summary: gain > 0 ? `${title} to gain ${countNoun(gain, 'point')}` : title,
  };
}
