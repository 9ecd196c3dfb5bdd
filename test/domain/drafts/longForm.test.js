import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import {
  isQuoteMissing,
  layOutDocument,
  renderPlainText,
} from '../../../functions/domain/drafts/layOutDocument.js';
import { buildDateline } from '../../../functions/domain/drafts/publishedWording.js';
import { buildReleaseDefaults } from '../../../functions/domain/drafts/releaseDefaults.js';
import {
  buildPdfFileName,
  renderPrintPage,
} from '../../../functions/domain/drafts/renderPrintPage.js';
import { countSpokenWords } from '../../../functions/domain/drafts/speakingTime.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';

const PROFILE = { display_name: 'Dana', region: 'Riverton', role: 'both', country: 'US' };

const layOutRelease = (body, details = {}, profile = PROFILE) =>
  layOutDocument({ ...DRAFTS.defaults, kind: 'press_release', body, details }, profile);

test('a press release has its parts in the conventional order', () => {
  const details = {
    headline: 'Bus saved',
    dateline: 'Riverton, May 4',
    boilerplate: 'A nurse.',
    press_contact: '555-0142',
  };
  assert.deepEqual(renderPlainText(layOutRelease('It runs.', details)).split('\n\n'), [
    'FOR IMMEDIATE RELEASE',
    'Bus saved',
    'Riverton, May 4 — It runs.',
    'About Dana',
    'A nurse.',
    'Press contact',
    '555-0142',
    '###',
  ]);
});

test('a press release’s fixed words follow the writing language', () => {
  const details = { boilerplate: 'Enfermera.', press_contact: '555-0142' };
  const blocks = layOutRelease('Sigue.', details, { ...PROFILE, language: 'es' });
  assert.deepEqual(
    blocks.filter(({ type }) => type !== 'body').map(({ text }) => text),
    ['PARA PUBLICACIÓN INMEDIATA', 'Acerca de Dana', 'Contacto de prensa', '###'],
  );
});

for (const [profileValues, expected] of [
  [{ language: 'en' }, 'Riverton, May 4, 2027'],
  [{ language: 'en', country: 'GB' }, 'Riverton, 4 May 2027'],
  [{ language: 'es' }, 'Riverton, 4 de mayo de 2027'],
]) {
  test(`the dateline for ${JSON.stringify(profileValues)} is "${expected}"`, () => {
    assert.equal(buildDateline({ ...PROFILE, ...profileValues }, '2027-05-04'), expected);
  });
}

test('a campaign page fills only a campaign release', () => {
  const page = { ...PUBLIC_PAGE.defaults, scope: 'campaign', bio: 'Vote for me.' };
  const getBoilerplate = (scope) =>
    buildReleaseDefaults({ profile: PROFILE, page, scope, lastRelease: null, today: '2027-05-04' })
      .boilerplate;
  assert.deepEqual(['campaign', 'official'].map(getBoilerplate), ['Vote for me.', '']);
});

test('without a headline, a first line that has no period is the headline', () => {
  assert.deepEqual(layOutRelease('Bus saved\n\nIt runs.').slice(1, 3), [
    { type: 'title', text: 'Bus saved' },
    { type: 'body', text: 'It runs.' },
  ]);
});

test('a first sentence is not taken for a headline', () => {
  assert.deepEqual(layOutRelease('It runs.\n\nAll night.')[1], {
    type: 'body',
    text: 'It runs.\n\nAll night.',
  });
});

test('isQuoteMissing compares words, not punctuation', () => {
  const details = { quote: 'We won.' };
  const results = ['“We won,” she said.', 'She won.'].map((body) =>
    isQuoteMissing({ body, details }),
  );
  assert.deepEqual(results, [false, true]);
});

test('the printed page escapes the user’s text', () => {
  const { html } = renderPrintPage({
    blocks: [{ type: 'body', text: '<img src=x>' }],
    kind: 'reply',
    title: '<img>',
  });
  assert.doesNotMatch(html, /<img/);
});

test('paper is Letter in the US and A4 in the UK', () => {
  const getWidth = (country) =>
    renderPrintPage({ blocks: [], kind: 'reply', title: '', country }).width;
  assert.deepEqual([getWidth('US'), getWidth('GB')], [612, 595]);
});

test('a PDF’s name holds no path characters', () => {
  assert.equal(buildPdfFileName('../Café: 50/50?'), 'Café-50-50.pdf');
});

for (const [text, expectedCount] of [
  ['We’re here — all well-rested.\nThanks', 5],
  ['谢谢大家。你好', 3],
  ['', 0],
]) {
  test(`counts ${expectedCount} spoken words in ${JSON.stringify(text)}`, () => {
    assert.equal(countSpokenWords(text), expectedCount);
  });
}
