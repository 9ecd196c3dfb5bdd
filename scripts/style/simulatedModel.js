// A simulated model: it assembles posts from fixed sentences, and of the prompt it follows only
// the word limit. Everything else that improves its posts is done by enforceRules.

import { countWords } from '../../functions/domain/voice/tokenize.js';

const SENTENCES = [
  'Our citizens deserve buses that run on time.',
  'The council will utilize the grant to repair the library roof.',
  'This is a very important step for the whole town.',
  'Citizens told us that the crossing feels unsafe after dark.',
  'We do not have to choose between safe streets and a balanced budget.',
  'Thank you to all the citizens who came to the meeting.',
  'The new initiative puts children and families first.',
  'Small businesses are very clear about what they need.',
  'We should utilize empty lots for homes that people can afford.',
  'Children need a safe route to school.',
  'I do not accept that the park has to stay closed.',
  'This initiative started with a conversation on a front porch.',
  'Our citizens have waited long enough for clean water.',
  'The plan keeps the pool open for children all summer.',
];
const EMOJI = ['🎉', '🚌', '💪', '🏡'];
const HASHTAGS = ['#Community', '#Progress', '#LocalGov'];
const SENTENCES_PER_POST = 5;

/** Returns a seeded generator (Park–Miller), so that every run is repeatable. */
export function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 2_654_435_761 + 1) % modulus;
  const drawFraction = () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
  const drawIndex = (items) => Math.floor(drawFraction() * items.length);
  return { drawFraction, drawIndex, drawItem: (items) => items[drawIndex(items)] };
}

export function generatePost(random, promptLines = []) {
  const remainingSentences = [...SENTENCES];
  const sentences = Array.from(
    { length: SENTENCES_PER_POST },
    () => remainingSentences.splice(random.drawIndex(remainingSentences), 1)[0],
  );
  if (random.drawFraction() < 0.8) sentences[0] = sentences[0].replace(/\.$/, '!');
  const marks = [EMOJI, HASHTAGS].filter(() => random.drawFraction() < 0.8).map(random.drawItem);
  const wordLimit = Number(promptLines.join('\n').match(/at most (\d+) words/)?.[1] ?? Infinity);
  while (countWords(sentences.join(' ')) > wordLimit) sentences.pop();
  return [...sentences, ...marks].join(' ');
}
