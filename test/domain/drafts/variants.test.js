import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyAssistantResult } from '../../../functions/domain/drafts/applyAssistantResult.js';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { fillPlaceholder } from '../../../functions/domain/drafts/fillPlaceholder.js';
import {
  findPublishBlockers,
  hashBody,
  upsertVariant,
} from '../../../functions/domain/drafts/variants.js';

function buildPost(body, channel = 'x', variantChanges = {}) {
  const draft = { ...DRAFTS.defaults, id: 'draft-1', body };
  return { ...draft, variants: upsertVariant(draft, channel, variantChanges) };
}

function applyAdaptation(draft, result) {
  const context = { body_hash: hashBody('Body'), texts: { x: 'Body' } };
  return applyAssistantResult(draft, {
    function_name: 'adapt',
    result: { failures: [], ...result },
    context,
  });
}

test('a new variant starts as the body', () => {
  assert.equal(buildPost('Body').variants[0].text, 'Body');
});

test('variants stay in channel order', () => {
  const variants = upsertVariant(buildPost('Body', 'sms'), 'x');
  assert.deepEqual(
    variants.map(({ channel }) => channel),
    ['x', 'sms'],
  );
});

test('an SMS variant’s char_limit follows its encoding', () => {
  assert.equal(buildPost('We’re in', 'sms').variants[0].char_limit, 201);
});

for (const [name, draft, expectedTypes] of [
  ['a post that fits', buildPost('Body'), []],
  ['a blank body', buildPost(' '), ['empty_body']],
  ['a blank variant', buildPost('Body', 'x', { text: '' }), ['empty_variant']],
  ['an over-limit variant', buildPost('a'.repeat(281)), ['over_limit']],
  [
    'a disclaimer that passes the limit',
    { ...buildPost('a'.repeat(275)), disclaimer: 'Paid for.' },
    ['over_limit'],
  ],
  [
    'a full SMS, which takes no disclaimer',
    { ...buildPost('a'.repeat(459), 'sms'), disclaimer: 'Paid for.' },
    [],
  ],
]) {
  test(`publish blockers of ${name}`, () => {
    assert.deepEqual(
      findPublishBlockers(draft).map(({ type }) => type),
      expectedTypes,
    );
  });
}

const ADAPTED_VARIANT = { channel: 'x', text: 'Adapted for 40 riders' };

test('an adaptation replaces an unchanged variant', () => {
  const { changes, remainder } = applyAdaptation(buildPost('Body'), {
    variants: [ADAPTED_VARIANT],
  });
  assert.deepEqual([changes.variants[0].text, remainder], [ADAPTED_VARIANT.text, null]);
});

test('an adaptation is held when its variant changed meanwhile', () => {
  const { changes, remainder } = applyAdaptation(buildPost('Body', 'x', { text: 'Typed' }), {
    variants: [ADAPTED_VARIANT],
  });
  assert.deepEqual([changes.variants[0].text, remainder.variants], ['Typed', [ADAPTED_VARIANT]]);
});

test('an adaptation does not bring back a removed channel', () => {
  const { changes } = applyAdaptation(
    { ...buildPost('Body'), variants: [] },
    { variants: [ADAPTED_VARIANT] },
  );
  assert.deepEqual(changes.variants, []);
});

test('an adaptation’s figures enter the fact check', () => {
  const { changes } = applyAdaptation(buildPost('Body'), { variants: [ADAPTED_VARIANT] });
  assert.deepEqual(changes.model_claims, ['figure:40']);
});

test('fillPlaceholder keeps a variant up to date with the body', () => {
  const { body, variants } = fillPlaceholder(buildPost('It costs [amount].'), '[amount]', '$&5');
  assert.deepEqual(
    [body, variants[0].text, variants[0].body_hash],
    ['It costs $&5.', body, hashBody(body)],
  );
});
