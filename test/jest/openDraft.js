import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { getDraftTitle } from '../../functions/domain/drafts/draftTitle.js';
import { openTab, pressControl } from './interactions.js';
import { renderLocalApp } from './renderLocalApp.js';

/** Renders the app with one draft of `values`, and opens it. `options` go to renderLocalApp. */
export async function openDraft(values, { records = [], ...options } = {}) {
  const draft = { id: 'draft-1', idea: 'Night bus', ...values };
  const services = await renderLocalApp({
    ...options,
    records: [...records, { collection: DRAFTS, records: [draft] }],
  });
  await openTab('Create');
  await pressControl(new RegExp(`^${getDraftTitle(draft)}`));
  return services;
}
