import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { buildVoice } from '../../../functions/domain/voice/buildVoice.js';
import { judgeStyleMatch } from '../../../functions/domain/voice/judgeStyleMatch.js';
import { rankVersions } from '../../../functions/domain/voice/rankVersions.js';
import {
  buildStyleProfile,
  scoreStyleMatch,
} from '../../../functions/domain/voice/styleProfile.js';
import { candidateVoice } from '../../../src/data/sample/voice/candidate.js';
import { buildSamples, CHINESE_POSTS, SPANISH_POSTS } from './support.js';

const SIMILAR_TEXT =
  'Neighbors, the pool is closed again. Kids need it. We can open it. Come say so with us. #Ward3';
const DIFFERENT_TEXT =
  'I am delighted to announce that, following extensive consultation with my colleagues, the municipal aquatic facility will undergo a comprehensive feasibility assessment! 🎉';
const samples = buildSamples(candidateVoice.posts);
const voice = buildVoice({ samples });

test("rates a text in the author's style as high", () => {
  assert.equal(judgeStyleMatch(SIMILAR_TEXT, voice, 'post').level, 'high');
});

test('rates a text in another style as low', () => {
  assert.equal(judgeStyleMatch(DIFFERENT_TEXT, voice, 'post').level, 'low');
});

test('judges authorship when the samples are English', () => {
  assert.equal(judgeStyleMatch(SIMILAR_TEXT, voice, 'post').method, 'authorship');
});

test('judges only habits when the samples are not English', () => {
  const spanishVoice = buildVoice({ samples: buildSamples(SPANISH_POSTS) });
  assert.equal(judgeStyleMatch(SPANISH_POSTS.join(' '), spanishVoice, 'post').method, 'habits');
});

test('rates Spanish texts by the habits that they keep', () => {
  const spanishVoice = buildVoice({ samples: buildSamples(SPANISH_POSTS) });
  const levels = [
    'Vecinos, estamos con la escuela del barrio esta noche. Es nuestra escuela. Vamos a defenderla.',
    'El ayuntamiento informa de que, en la sesión de ayer, se aprobó el expediente para la reforma de la plaza con un plan de obras.',
  ].map((text) => judgeStyleMatch(text, spanishVoice, 'post').level);
  assert.deepEqual(levels, ['high', 'low']);
});

test('a Spanish text with the author’s words but none of their habits is rated low', () => {
  const spanishVoice = buildVoice({ samples: buildSamples(SPANISH_POSTS) });
  const text =
    'Yo tengo un plan para el autobús y para la biblioteca y estoy en la plaza y en el parque para cuidarla y arreglarla con mis vecinos.';
  assert.equal(judgeStyleMatch(text, spanishVoice, 'post').level, 'low');
});

test('scores a Chinese text in the same style above a different one', () => {
  const profile = buildStyleProfile(CHINESE_POSTS);
  assert.ok(
    scoreStyleMatch(profile, '各位邻居，公园周末开放。欢迎大家来散步。') >
      scoreStyleMatch(profile, '根据市政府有关规定：本年度预算（草案）现予公示！'),
  );
});

test('gives no judgment on a text below MIN_JUDGED_WORD_COUNT', () => {
  assert.equal(judgeStyleMatch('Neighbors, we did it.', voice, 'post'), null);
});

test('gives no judgment from fewer than MIN_JUDGING_SAMPLE_COUNT samples', () => {
  const sparseVoice = buildVoice({ samples: samples.slice(0, 2) });
  assert.equal(judgeStyleMatch(SIMILAR_TEXT, sparseVoice, 'post'), null);
});

test('names a usual hashtag that the text lacks', () => {
  const { reasons } = judgeStyleMatch(SIMILAR_TEXT.replace(' #Ward3', ''), voice, 'post');
  assert.equal(reasons.find(({ value }) => value === '#Ward3').isMatch, false);
});

test('gives no reason from a trait that is switched off', () => {
  const settings = { disabled_traits: ['opening:neighbors,'] };
  const { reasons } = judgeStyleMatch(SIMILAR_TEXT, buildVoice({ samples, settings }), 'post');
  assert.ok(reasons.every(({ type }) => type !== 'opening'));
});

test('gives two reasons when every trait is switched off', () => {
  const settings = { disabled_traits: voice.styleProfiles.post.traits.map(({ id }) => id) };
  const { reasons } = judgeStyleMatch(SIMILAR_TEXT, buildVoice({ samples, settings }), 'post');
  assert.equal(reasons.length, 2);
});

test('returns a finite score for any samples and any text', () => {
  const anyText = fc.string({ unit: 'binary' });
  const property = fc.property(fc.array(anyText, { maxLength: 4 }), anyText, (texts, text) =>
    Number.isFinite(scoreStyleMatch(buildStyleProfile(texts), text)),
  );
  fc.assert(property, { seed: 3 });
});

test('ranks the closer style first', () => {
  assert.equal(rankVersions([DIFFERENT_TEXT, SIMILAR_TEXT], voice, 'post')[0], SIMILAR_TEXT);
});

test('ranks a version that obeys the rules above a closer one that breaks them', () => {
  const strictVoice = buildVoice({ samples, rules: [{ type: 'avoid', text: 'kids' }] });
  assert.equal(
    rankVersions([SIMILAR_TEXT, DIFFERENT_TEXT], strictVoice, 'post')[0],
    DIFFERENT_TEXT,
  );
});

test('keeps the background statistics under 150 KB', () => {
  const url = new URL('../../../functions/domain/voice/scoring/background.js', import.meta.url);
  assert.ok(statSync(url).size < 150_000);
});

test('a profile scores the same after a JSON round trip', () => {
  const styleProfile = buildStyleProfile(['Neighbors, we won.', 'Neighbors, we need you.']);
  const parsedProfile = JSON.parse(JSON.stringify(styleProfile));
  const text = 'Neighbors, we did it.';
  assert.equal(scoreStyleMatch(parsedProfile, text), scoreStyleMatch(styleProfile, text));
});
