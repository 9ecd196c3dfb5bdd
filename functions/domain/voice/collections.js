import { defineCollection } from '../records/defineCollection.js';
import { field } from '../records/fields.js';

export const MAX_SAMPLE_LENGTH = 5000;

export const STYLE_SAMPLES = defineCollection({
  name: 'style_samples',
  fields: { text: field.text(MAX_SAMPLE_LENGTH) },
});

export const collections = [STYLE_SAMPLES];
