import { ASSETS, BRAND_KIT } from '../../../functions/domain/brand/collections.js';
import { BRAND_PALETTES } from '../../../functions/domain/brand/palettes.js';
import { collectDesignFacts } from '../../../functions/domain/designs/collectDesignFacts.js';
import { DESIGNS } from '../../../functions/domain/designs/collections.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { SINGLETON_ID } from '../../../functions/domain/records/defineCollection.js';
import { fillTemplate } from '../fillTemplate.js';
import { PORTRAIT_JPEGS, PORTRAIT_SIDE } from './portraits.js';

const PORTRAIT_ID = 'sample-portrait';

const BRAND_KITS = {
  candidate: { colors: BRAND_PALETTES.navy_gold, font: 'nunito' },
  official: { colors: BRAND_PALETTES.forest, font: 'libre-franklin' },
  both: { colors: BRAND_PALETTES.plum, font: 'lora' },
};

const SAMPLE_DESIGNS = {
  candidate: [
    {
      title: 'Night bus quote',
      templateId: 'quote',
      format: 'social_square',
      subject: { source: 'post', text: 'People who work nights deserve a way home.' },
    },
    { title: 'Window poster', templateId: 'introduction', format: 'poster' },
    { title: 'Door card', templateId: 'name_sign', format: 'card' },
    { title: 'Plan to vote', templateId: 'voting_plan', format: 'social_square' },
  ],
  official: [
    {
      title: 'Library hours',
      templateId: 'delivered',
      format: 'social_square',
      scope: 'official',
      subject: {
        source: 'commitment',
        title: 'The library is open on Sundays',
        text: 'You asked for it. Come on in.',
      },
    },
    {
      title: 'Meet your councilmember',
      templateId: 'introduction',
      format: 'poster',
      scope: 'official',
    },
    { title: 'Cleanup thanks', templateId: 'thank_you', format: 'landscape', scope: 'official' },
  ],
  both: [
    {
      title: 'Housing quote',
      templateId: 'portrait_quote',
      format: 'social_square',
      subject: {
        source: 'post',
        text: 'If you work in Riverton, you should be able to live here.',
      },
    },
    { title: 'Election poster', templateId: 'vote', format: 'poster' },
    { title: 'Budget question', templateId: 'question', format: 'landscape', scope: 'official' },
  ],
};

export function buildDesignsSamples({ profile, now }) {
  const { role } = profile;
  const page = { ...PUBLIC_PAGE.defaults, photo_path: PORTRAIT_ID };
  const designs = SAMPLE_DESIGNS[role].map(
    ({ title, templateId, format, scope = 'campaign', subject }) => {
      const facts = collectDesignFacts({ profile, page, events: [], scope, subject, now });
      return {
        ...fillTemplate({ templateId, format, facts }),
        id: `sample-design-${templateId}`,
        title,
      };
    },
  );
  const portrait = {
    id: PORTRAIT_ID,
    mime_type: 'image/jpeg',
    width: PORTRAIT_SIDE,
    height: PORTRAIT_SIDE,
    data: PORTRAIT_JPEGS[role],
  };
  return [
    { collection: ASSETS, records: [portrait] },
    { collection: BRAND_KIT, records: [{ id: SINGLETON_ID, ...BRAND_KITS[role] }] },
    { collection: DESIGNS, records: designs },
  ];
}
