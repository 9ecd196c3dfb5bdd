import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import {
  findSolicitingSentences,
  removeSolicitations,
} from '../../../functions/domain/page/solicitations.js';

const filterActions = (actions) =>
  removeSolicitations({ ...PUBLIC_PAGE.defaults, actions }).actions;

test('does not report an appeal whose charity is named in the previous sentence', () => {
  assert.deepEqual(findSolicitingSentences('The food bank is low on stock. Donate today.'), []);
});

test("keeps an appeal whose charity is named in the item's title", () => {
  const actions = [{ title: 'Opened the food bank', text: 'Donate today.' }];
  assert.deepEqual(filterActions(actions), actions);
});

test('removes only the sentence that asks for votes', () => {
  assert.deepEqual(filterActions([{ title: 'Park', text: 'Vote for me. It opens in May.' }]), [
    { title: 'Park', text: 'It opens in May.' },
  ]);
});

test('returns an item without a request unchanged', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('A', 'b', '.', ' ', '\n') });
  const assertUnchanged = (title, text) => {
    const actions = [{ title, text: `${text}End` }];
    assert.deepEqual(filterActions(actions), actions);
  };
  fc.assert(fc.property(textArbitrary, textArbitrary, assertUnchanged), { seed: 1 });
});
