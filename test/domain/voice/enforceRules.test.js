import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { buildVoice } from '../../../functions/domain/voice/buildVoice.js';
import { enforceRules } from '../../../functions/domain/voice/enforceRules.js';
import { validateRule } from '../../../functions/domain/voice/rules/validateRule.js';

const createSwap = (text, replacement) => ({ type: 'replace', text, replacement });
const RULES = [
  createSwap('citizens', 'neighbors'),
  createSwap('ciudadanos', 'vecinos'),
  createSwap('initiative', 'plan'),
  createSwap('bus', 'night bus'),
  createSwap('граждане', 'соседи'),
  createSwap('市民', '邻居'),
  { type: 'avoid', text: 'leverage' },
];

function enforceSettings(text, settings, options) {
  return enforceRules(text, buildVoice({ samples: [], rules: RULES, settings }), options);
}

const NO_EMOJI = { emoji_policy: 'never' };
const NO_HASHTAGS = { hashtag_policy: 'never' };

const REPAIRS = [
  ['swaps a word', 'Our citizens spoke.', 'Our neighbors spoke.'],
  ['keeps an initial capital', 'Citizens, welcome.', 'Neighbors, welcome.'],
  ['swaps a capitalised word in a greeting', 'Dear Citizens, hello.', 'Dear Neighbors, hello.'],
  [
    'swaps in a salutation with a place',
    'Citizens of Riverton, thank you.',
    'Neighbors of Riverton, thank you.',
  ],
  ['swaps in a Spanish greeting', 'Queridos Ciudadanos: gracias.', 'Queridos Vecinos: gracias.'],
  [
    'removes both Spanish exclamation marks',
    '¡Ganamos! Vecinos, ¡gracias, ciudadanos!',
    '¡Ganamos! Vecinos, gracias, vecinos.',
    { exclamation_policy: 'one' },
  ],
  ['keeps all capitals', 'THANK YOU CITIZENS', 'THANK YOU NEIGHBORS'],
  ['corrects the article', 'It is an initiative.', 'It is a plan.'],
  ['swaps a possessive', 'The initiative’s cost.', 'The plan’s cost.'],
  [
    'swaps between apostrophes',
    "It's what citizens don't want.",
    "It's what neighbors don't want.",
  ],
  ['swaps Cyrillic', 'Граждане, спасибо.', 'Соседи, спасибо.'],
  ['swaps in a script without spaces', '感谢市民支持。', '感谢邻居支持。'],
  ['removes a composed emoji whole', 'For 👨‍👩‍👧 families 🇺🇸.', 'For families.', NO_EMOJI],
  ['removes a leading emoji', 'Done.\n🎉🎉 We won.', 'Done.\nWe won.', NO_EMOJI],
  ['keeps words apart around an emoji', 'We won🎉Thanks', 'We won Thanks', NO_EMOJI],
  ['keeps Cyrillic words apart around an emoji', 'Ура🎉Спасибо', 'Ура Спасибо', NO_EMOJI],
  ['keeps the first emoji', 'Yes 🎉 and yes 🎉🎉', 'Yes 🎉 and yes', { emoji_policy: 'one' }],
  ['removes closing hashtags', 'We won. #Ward3 #Transit', 'We won.', NO_HASHTAGS],
  [
    'removes a hashtag list after an unpunctuated line',
    'We won #Ward3 #Vote',
    'We won',
    NO_HASHTAGS,
  ],
  ['keeps the word of an inline hashtag', 'We love #Riverton.', 'We love Riverton.', NO_HASHTAGS],
  [
    'replaces exclamation marks',
    'We won!! Really?!',
    'We won. Really?',
    { exclamation_policy: 'never' },
  ],
];

for (const [title, text, expected, settings] of REPAIRS) {
  test(title, () =>
    assert.deepEqual(enforceSettings(text, settings), { text: expected, violations: [] }),
  );
}

const PROTECTED_TEXTS = {
  'a longer word': 'The business and noncitizens.',
  'a hyphenated word': 'A citizens-only lot.',
  'a URL': 'See https://example.org/citizens#top or citizens.example.org.',
  'an email address': 'Write to citizens@example.org.',
  'a name in mid-sentence': 'We met the Riverton Citizens today.',
  'a name that starts a sentence': 'Citizens Bank agreed.',
  'curly quotation marks': 'She said “citizens have leverage 🎉”.',
  'straight quotation marks': 'She said "citizens first".',
  'single quotation marks': 'She said ‘citizens don’t wait’ twice.',
  guillemets: 'Elle a dit « citizens ».',
  'a placeholder': 'About [number of citizens] came.',
  "the rule's own replacement": 'Keep the night bus.',
  'a number sign': 'We are #1.',
};

for (const [context, text] of Object.entries(PROTECTED_TEXTS)) {
  test(`changes and flags nothing inside ${context}`, () => {
    assert.deepEqual(enforceSettings(text, { ...NO_EMOJI, ...NO_HASHTAGS }), {
      text,
      violations: [],
    });
  });
}

test('leaves a protected name unchanged', () => {
  const text = 'Initiative 12 passed.';
  assert.equal(enforceSettings(text, {}, { protectedNames: ['Initiative 12'] }).text, text);
});

for (const text of ['Citizens of Riverton met.', 'Ciudadanos de Socorro se reunió.']) {
  test(`flags but does not change what may be a name in "${text}"`, () => {
    const result = enforceSettings(text);
    assert.deepEqual([result.text, result.violations.length], [text, 1]);
  });
}

test('flags an avoided word at its position in the repaired text', () => {
  const { text, violations } = enforceSettings('Our citizens leverage it.');
  assert.deepEqual(
    violations.map(({ start, end }) => text.slice(start, end)),
    ['leverage'],
  );
});

test('appends the sign-off to a post', () => {
  assert.equal(
    enforceSettings('We won.', { sign_off: '— Dana' }, { kind: 'post' }).text,
    'We won.\n\n— Dana',
  );
});

test('does not repeat a sign-off that a hashtag follows', () => {
  const text = 'We won. Onward. #Ward3';
  assert.equal(enforceSettings(text, { sign_off: 'Onward.' }, { kind: 'post' }).text, text);
});

test('appends no sign-off to a speech', () => {
  assert.equal(
    enforceSettings('We won.', { sign_off: '— Dana' }, { kind: 'speech' }).text,
    'We won.',
  );
});

test('flags a post over the word limit without cutting it', () => {
  const { text, violations } = enforceSettings(
    'One two three.',
    { max_post_words: 2 },
    { kind: 'post' },
  );
  assert.deepEqual([text, violations[0].type], ['One two three.', 'length']);
});

test('changes nothing when enforced a second time', () => {
  const settings = {
    ...NO_EMOJI,
    hashtag_policy: 'one',
    exclamation_policy: 'never',
    sign_off: 'Go! 🎉',
  };
  const token = fc.constantFrom(
    'citizens',
    'an initiative',
    'bus',
    '🎉',
    '#Ward3',
    'yes!',
    '\n',
    'We.',
  );
  const property = fc.property(fc.array(token), (tokens) => {
    const { text } = enforceSettings(tokens.join(' '), settings, { kind: 'post' });
    assert.equal(enforceSettings(text, settings, { kind: 'post' }).text, text);
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});

const INVALID_RULES = [
  ['text', 'required', { type: 'avoid', text: ' ' }],
  ['text', 'duplicate', { type: 'avoid', text: 'Leverage ' }],
  ['text', 'prescribed', { type: 'avoid', text: 'neighbors' }],
  ['replacement', 'unchanged', createSwap('road', 'road')],
  ['replacement', 'forbidden', createSwap('use', 'leverage')],
];

for (const [fieldName, problem, rule] of INVALID_RULES) {
  test(`reports a rule's ${fieldName} as ${problem}`, () => {
    assert.equal(validateRule(rule, RULES)[fieldName], problem);
  });
}
