import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildVoice, listActiveTraits } from '../../../functions/domain/voice/buildVoice.js';
import { buildStyleProfile } from '../../../functions/domain/voice/styleProfile.js';
import { countWords, splitSentences } from '../../../functions/domain/voice/tokenize.js';
import { candidateVoice } from '../../../src/data/sample/voice/candidate.js';
import { incumbentVoice } from '../../../src/data/sample/voice/incumbent.js';
import { officialVoice } from '../../../src/data/sample/voice/official.js';
import { buildSamples, CHINESE_POSTS, SPANISH_POSTS } from './support.js';

const listIds = (traits) => traits.map(({ id }) => id);
const listTraitIds = (texts) => listIds(buildStyleProfile(texts).traits);

const BRITISH_POSTS = [
  'Have you seen the new town centre?',
  'Will you thank a neighbour for the help?',
  'Is this the right programme for the library?',
];
const ARABIC_POSTS = ['هل زرت المكتبة؟', 'هل تركب الحافلة؟', 'متى نصلح الطريق؟'];

const EXPECTED_TRAITS = [
  ['short_sentences', 'English', candidateVoice.posts],
  ['first_person_plural', 'English', candidateVoice.posts],
  ['contractions', 'English', candidateVoice.posts],
  ['no_emoji', 'English', candidateVoice.posts],
  ['opening:neighbors,', 'English', candidateVoice.posts],
  ['frequent_hashtag:#ward3', 'English', candidateVoice.posts],
  ['varied_rhythm', 'English', BRITISH_POSTS.map((post) => `Well. ${post} Good.`)],
  ['first_person_singular', 'English', officialVoice.posts],
  ['no_contractions', 'English', officialVoice.posts],
  ['closing:my door is always open.', 'English', officialVoice.posts],
  ['exclamations', 'English', incumbentVoice.posts],
  ['dashes', 'English', incumbentVoice.posts],
  ['frequent_emoji:🌳', 'English', incumbentVoice.posts],
  ['british_spelling', 'English', BRITISH_POSTS],
  ['first_person_plural', 'Spanish', SPANISH_POSTS],
  [
    'first_person_plural',
    'pronoun-free Spanish',
    ['Abrimos el parque.', 'Terminamos la calle.', 'Queremos el agua.'],
  ],
  [
    'familiar_address',
    'Spanish',
    ['Te espero en la plaza.', 'El parque es tuyo.', 'Tu voz es la clave.'],
  ],
  [
    'formal_address',
    'Spanish',
    ['Usted es la clave.', 'El parque es para usted.', 'Cuento con usted.'],
  ],
  ['opening:vecinos,', 'Spanish', SPANISH_POSTS],
  ['opening:各位邻居，', 'Chinese', CHINESE_POSTS],
  ['short_sentences', 'Chinese', CHINESE_POSTS],
  ['questions', 'Arabic', ARABIC_POSTS],
];

for (const [traitId, language, texts] of EXPECTED_TRAITS) {
  test(`finds ${traitId} in ${language} samples`, () => {
    assert.ok(listTraitIds(texts).includes(traitId), listTraitIds(texts).join(' | '));
  });
}

test('claims no trait from two samples', () => {
  assert.deepEqual(listTraitIds(candidateVoice.posts.slice(0, 2)), []);
});

test('claims no absence from four samples', () => {
  assert.ok(!listTraitIds(candidateVoice.posts.slice(0, 4)).includes('no_emoji'));
});

test('does not read the Italian article "i" as the English pronoun', () => {
  const texts = ['I treni e i bus per la città.', 'I parchi e i viali.', 'I libri per i bambini.'];
  assert.ok(!listTraitIds(texts).includes('first_person_singular'));
});

test('does not read the "?" of a URL as a question', () => {
  const texts = ['a', 'b', 'c'].map((id) => `Read the plan at https://example.org/?page=${id}`);
  assert.ok(!listTraitIds(texts).includes('questions'));
});

test('reports a recurring phrase once, at its full length', () => {
  const texts = ['Buses', 'Parks', 'Schools'].map(
    (subject) => `${subject}: every single block matters. So do ${subject.toLowerCase()}.`,
  );
  const phraseIds = listTraitIds(texts).filter((id) => id.startsWith('phrase:'));
  assert.deepEqual(phraseIds, ['phrase:every single block matters']);
});

test('gives posts and long texts separate traits when there are enough of each', () => {
  const samples = [
    ...buildSamples(candidateVoice.posts),
    ...buildSamples(candidateVoice.longTexts, 'long'),
  ];
  const { post, long } = buildVoice({ samples }).styleProfiles;
  assert.ok(listIds(post.traits).includes('frequent_hashtag:#ward3'));
  assert.ok(!listIds(long.traits).includes('frequent_hashtag:#ward3'));
});

test('uses all samples for a kind that has too few of its own', () => {
  const samples = [
    ...buildSamples(officialVoice.posts),
    ...buildSamples(officialVoice.longTexts, 'long'),
  ];
  assert.equal(buildVoice({ samples }).styleProfiles.long.sampleCount, samples.length);
});

test('does not carry the hashtags of posts into long texts', () => {
  const voice = buildVoice({ samples: buildSamples(candidateVoice.posts) });
  assert.ok(!listIds(listActiveTraits(voice, 'long')).includes('frequent_hashtag:#ward3'));
});

test('does not end a sentence at an abbreviation or a decimal point', () => {
  assert.deepEqual(splitSentences('Dr. Lee got $1.5 million. Good.'), [
    'Dr. Lee got $1.5 million.',
    'Good.',
  ]);
});

test('counts neither links, handles, hashtags nor emoji as words', () => {
  assert.equal(countWords('We’re here ❤️ example.org/plan @dana #Ward3'), 2);
});
