import { listActiveTraits } from './buildVoice.js';

/** Keeps the user's text on one line, inside its quotation marks and outside any XML element. */
const quoteText = (text) => JSON.stringify(text.trim()).replaceAll('<', '&lt;');

const TRAIT_DESCRIPTIONS = {
  short_sentences: 'Writes short sentences, of 12 words or fewer on average',
  long_sentences: 'Writes long sentences, of more than 20 words on average',
  varied_rhythm: 'Mixes very short sentences with longer ones',
  even_rhythm: 'Keeps sentences about equally long',
  first_person_plural: 'Speaks as "we" more than as "I"',
  first_person_singular: 'Speaks as "I" more than as "we"',
  contractions: 'Uses contractions',
  no_contractions: 'Avoids contractions',
  familiar_address: 'Addresses the reader as "tú", not "usted"',
  formal_address: 'Addresses the reader as "usted", not "tú"',
  questions: 'Often asks the reader a question',
  exclamations: 'Often uses exclamation marks',
  dashes: 'Often uses dashes',
  ellipses: 'Often uses ellipses',
  semicolons: 'Often uses semicolons',
  ampersands: 'Often writes an ampersand for "and"',
  emoji: 'Often uses emoji',
  hashtags: 'Often uses hashtags',
  no_emoji: 'Uses no emoji',
  no_hashtags: 'Uses no hashtags',
  no_exclamations: 'Uses no exclamation marks',
  american_spelling: 'Uses American spelling',
  british_spelling: 'Uses British spelling',
  opening: 'Often opens with',
  closing: 'Often ends with',
  frequent_hashtag: 'Often uses the hashtag',
  frequent_emoji: 'Often uses the emoji',
  phrase: 'Sometimes says',
};

const POLICY_SUBJECTS = {
  emoji_policy: 'emoji',
  hashtag_policy: 'hashtag',
  exclamation_policy: 'exclamation mark',
};
const POLICY_INSTRUCTIONS = { one: 'Use at most one', never: 'Never use any' };

const RULE_DESCRIBERS = {
  avoid: ({ text }) => `Never write ${quoteText(text)}.`,
  replace: ({ text, replacement }) => `Write ${quoteText(replacement)}, not ${quoteText(text)}.`,
  instruction: ({ text }) => `Follow this preference: ${quoteText(text)}`,
};

function describeTrait({ type, value }) {
  return `${TRAIT_DESCRIPTIONS[type]}${value ? ` ${quoteText(value)}` : ''}.`;
}

function describeSettings(settings, kind) {
  const lines = Object.entries(POLICY_SUBJECTS)
    .filter(([name]) => settings[name] !== 'any')
    .map(([name, subject]) => `${POLICY_INSTRUCTIONS[settings[name]]} ${subject}.`);
  if (kind !== 'post') return lines;
  if (settings.max_post_words) lines.push(`Write at most ${settings.max_post_words} words.`);
  if (settings.sign_off.trim()) lines.push(`End with exactly ${quoteText(settings.sign_off)}.`);
  return lines;
}

const prependHeading = (heading, lines) => (lines.length > 0 ? [heading, ...lines] : []);

/** Returns prompt lines: the active traits of `sampleKind`, then the rules that apply to `kind`. */
export function describeVoiceForPrompt(voice, sampleKind, { kind = sampleKind } = {}) {
  const traitLines = listActiveTraits(voice, sampleKind).map(describeTrait);
  const ruleLines = [
    ...voice.rules.map((rule) => RULE_DESCRIBERS[rule.type](rule)),
    ...describeSettings(voice.settings, kind),
  ];
  return [
    ...prependHeading("The author's habits, to follow where they suit the text:", traitLines),
    ...prependHeading("The author's rules, which override samples and habits:", ruleLines),
  ];
}
