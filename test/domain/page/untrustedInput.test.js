import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { computeContrast } from '../../../functions/domain/brand/colors.js';
import { PAGE_LAYOUTS } from '../../../functions/domain/page/collections.js';
import { CONTACT_TYPES } from '../../../functions/domain/page/contactMethods.js';
import { buildPublicEvent } from '../../support/pageFixtures.js';
import { NOW, parsePerson, PROPERTY_OPTIONS, renderPage } from './support.js';

const PAYLOADS = [
  '</script></style></title><injected>',
  '" injected="1',
  'javascript:injected()//example.org',
  'https://example.org/"><injected>',
  '#fff;}injected{color:red',
];

function renderWithValueEverywhere(text, layout) {
  const item = { id: text, title: text, text, date: text, status: text, action_ids: [text] };
  return renderPage({
    profile: {
      display_name: text,
      office: text,
      region: text,
      country: text,
      time_zone: text,
      election_date: text,
    },
    brandKit: { colors: [text, text], font: text, logo_path: text },
    events: [buildPublicEvent(NOW, { id: text, title: text, location: text, time_zone: text })],
    page: {
      layout,
      locale: text,
      photo_path: text,
      headline: text,
      bio: text,
      priorities: text,
      disclaimer: text,
      donation_url: text,
      is_progress_shown: true,
      section_order: [text],
      positions: [item, { ...item, status: 'delivered' }],
      actions: [item],
      contacts: [text, ...CONTACT_TYPES].map((type) => ({ type, value: text })),
    },
  });
}

for (const payload of PAYLOADS) {
  test(`${payload} makes no element, attribute, link or CSS rule`, () => {
    for (const layout of [...PAGE_LAYOUTS, payload]) {
      const document = renderWithValueEverywhere(payload, layout);
      const markup = document.replace(/ld\+json">.*?<\/script>/s, '');
      assert.doesNotMatch(markup, /<injected|injected="|(href|src|action)="javascript/);
      assert.doesNotMatch(/<style>.*<\/style>/s.exec(markup)[0], /injected/);
    }
  });
}

test('any name survives in the structured data', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (text) => {
      assert.equal(parsePerson(renderWithValueEverywhere(text)).name, text.trim());
    }),
    { ...PROPERTY_OPTIONS, examples: PAYLOADS.map((payload) => [payload]) },
  );
});

test('list elements of any shape render', () => {
  const value = fc.jsonValue({ maxDepth: 1 });
  const item = fc.record({
    id: value,
    title: value,
    text: value,
    date: value,
    type: value,
    value,
    action_ids: value,
  });
  fc.assert(
    fc.property(fc.array(fc.oneof(value, item)), (items) => {
      const page = {
        positions: items,
        actions: items,
        contacts: items,
        section_order: items,
        hidden_sections: items,
      };
      assert.doesNotMatch(renderPage({ page }), /\[object Object]|>undefined</);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every text colour reaches 4.5:1 on its backgrounds, for any brand colours', () => {
  const pageBackgrounds = ['surface', 'tint', 'warm'];
  const backgroundsByText = {
    text: pageBackgrounds,
    muted: pageBackgrounds,
    'primary-text': pageBackgrounds,
    'on-primary': ['primary'],
    'accent-on-primary': ['primary'],
    'on-accent': ['accent'],
  };
  const color = fc.stringMatching(/^#[0-9a-f]{6}$/);
  fc.assert(
    fc.property(fc.array(color, { minLength: 2, maxLength: 4 }), (colors) => {
      const document = renderPage({ brandKit: { colors } });
      const readColor = (name) => new RegExp(`--${name}:(#\\w{6})`).exec(document)[1];
      for (const [text, backgrounds] of Object.entries(backgroundsByText)) {
        for (const background of backgrounds) {
          assert.ok(
            computeContrast(readColor(text), readColor(background)) >= 4.5,
            `${text} on ${background}`,
          );
        }
      }
    }),
    {
      ...PROPERTY_OPTIONS,
      numRuns: 1000,
      examples: [[['#ffffff', '#ffffff']], [['#777777', '#777777']]],
    },
  );
});
