import { MAX_RULE_COUNT } from '../../../../functions/domain/voice/collections.js';
import { formatCount } from '../../format.js';

export const rules = {
  title: 'My rules',
  introduction:
    'The assistant gets these with every draft. Names, quotes and links are never changed.',
  summary: ({ avoid, replace, instruction }) =>
    [
      avoid && `${formatCount(avoid, 'word')} to avoid`,
      replace && formatCount(replace, 'swap'),
      instruction && formatCount(instruction, 'instruction'),
    ]
      .filter(Boolean)
      .join(' · ') || 'Words to avoid, emoji, sign-off and more',
  types: {
    avoid: {
      heading: 'Words to avoid',
      add: 'Add a word',
      title: 'Word to avoid',
      label: 'Word or phrase',
      placeholder: 'stakeholders',
    },
    replace: {
      heading: 'Say this, not that',
      add: 'Add a swap',
      title: 'Say this, not that',
      label: 'Instead of',
      placeholder: 'citizens',
    },
    instruction: {
      heading: 'Instructions',
      add: 'Add an instruction',
      title: 'Instruction',
      label: 'Tell the assistant',
      placeholder: 'End with one thing people can do.',
    },
  },
  replacementLabel: 'Say',
  replacementPlaceholder: 'neighbors',
  swap: ({ text, replacement }) => `“${replacement},” not “${text}”`,
  delete: (text) => `Delete rule “${text}”`,
  learned: 'Learned from your edits',
  deleted: 'Rule deleted',
  discardTitle: 'Discard this change?',
  discardMessage: 'What you typed hasn’t been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  problems: {
    required: 'Type something here.',
    too_many: `You can keep ${MAX_RULE_COUNT} rules. Delete one first.`,
    duplicate: 'You already have a rule for this.',
    prescribed: 'One of your swaps tells the assistant to say this.',
    unchanged: 'Choose different words.',
    forbidden: 'Another rule tells the assistant not to say this.',
  },
  marksHeading: 'Emoji and punctuation',
  marks: {
    emoji_policy: 'Emoji',
    hashtag_policy: 'Hashtags',
    exclamation_policy: 'Exclamation marks',
  },
  policies: { any: 'As I do', one: 'One at most', never: 'Never' },
  postsHeading: 'Posts',
  signOff: 'Sign-off',
  signOffPlaceholder: 'See you out there.',
  signOffHint: 'Added to the end of every post the assistant drafts.',
  wordLimit: 'Length',
  noWordLimit: 'No limit',
  wordLimitOption: (count) => `Up to ${formatCount(count, 'word')}`,
  languageHeading: 'Language',
  language: 'The assistant writes in',
};

const describeMark =
  (plural, singular) =>
  ({ policy }) =>
    policy === 'never' ? `Your rule: no ${plural}.` : `Your rule: one ${singular} at most.`;

export const violations = {
  avoid: ({ phrase }) => `“${phrase}” is on your list of words to avoid.`,
  replace: ({ phrase, replacement }) => `You say “${replacement},” not “${phrase}.”`,
  emoji: describeMark('emoji', 'emoji'),
  hashtag: describeMark('hashtags', 'hashtag'),
  exclamation: describeMark('exclamation marks', 'exclamation mark'),
  sign_off: ({ phrase }) => `Your sign-off “${phrase}” is missing.`,
  length: ({ limit }) => `This is over your limit of ${formatCount(limit, 'word')}.`,
};

const formatDrafts = ({ evidence }) => formatCount(evidence.length, 'draft');
const describeRemoval = (subject, proposal) => [
  'You took out ',
  subject,
  ` in ${formatDrafts(proposal)}. Always do that?`,
];

export const proposals = {
  heading: 'Learned from your edits',
  accept: 'Always',
  dismiss: 'Forget it',
  showEvidence: 'See edits',
  evidenceTitle: 'Your edits',
  before: 'Assistant',
  after: 'You',
  accepted: 'Added to your rules',
  dismissed: 'Forgotten. It won’t come up again.',
  /** Each returns the parts of one sentence; every second part is emphasized. */
  descriptions: {
    replace: (proposal) => [
      'You changed ',
      `“${proposal.phrase}”`,
      ' to ',
      `“${proposal.replacement}”`,
      ` in ${formatDrafts(proposal)}. Always do that?`,
    ],
    avoid: (proposal) => describeRemoval(`“${proposal.phrase}”`, proposal),
    emoji: (proposal) => describeRemoval('the emoji', proposal),
    hashtag: (proposal) => describeRemoval('the hashtags', proposal),
    exclamation: (proposal) => describeRemoval('the exclamation marks', proposal),
    sign_off: (proposal) => [
      'You added ',
      `“${proposal.phrase}”`,
      ` to ${formatDrafts(proposal)}. Always end posts that way?`,
    ],
    short_posts: (proposal) => [
      `You shortened ${formatDrafts(proposal)}. Always keep posts to `,
      formatCount(proposal.wordLimit, 'word'),
      '?',
    ],
    short_texts: (proposal) => [
      `You shortened ${formatDrafts(proposal)}. Always `,
      'keep it brief',
      '?',
    ],
  },
};
