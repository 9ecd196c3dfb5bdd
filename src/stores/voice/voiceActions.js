// Changes to the voice. Each returns a function that undoes it.

import { union, without } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { AppError } from '../../../functions/domain/errors.js';
import { PROFILE } from '../../../functions/domain/profile/collections.js';
import { SINGLETON_ID } from '../../../functions/domain/records/defineCollection.js';
import {
  MAX_RULE_COUNT,
  STYLE_RULES,
  STYLE_SAMPLES,
  VOICE_SETTINGS,
} from '../../../functions/domain/voice/collections.js';
import { getProposalChanges } from '../../../functions/domain/voice/edits/proposalChanges.js';
import { TONE_FIELDS } from '../../../functions/domain/voice/tone.js';

const readRecord = (store, id) => store.getRecord(id) ?? store.collection.defaults;

function saveChanges(store, id, changes) {
  const previousValues = pick(readRecord(store, id), Object.keys(changes));
  store.saveRecords([{ ...changes, id }]);
  return () => store.saveRecords([{ ...previousValues, id }]);
}

function deleteAllRecords(store) {
  const records = store.deleteRecords(store.getRecords().map(({ id }) => id));
  return () => store.restoreRecords(records);
}

export function acceptProposal(workspace, proposal) {
  const { rule, settings } = getProposalChanges(proposal);
  if (settings) return saveChanges(workspace.getStore(VOICE_SETTINGS), SINGLETON_ID, settings);
  const store = workspace.getStore(STYLE_RULES);
  if (store.getRecords().length >= MAX_RULE_COUNT) {
    throw new AppError('too_many_rules', `style_rules already holds ${MAX_RULE_COUNT} records`);
  }
  const { id } = store.createRecord(rule);
  return () => store.deleteRecords([id]);
}

export function dismissProposal(workspace, { id }) {
  const store = workspace.getStore(VOICE_SETTINGS);
  const getIds = () => readRecord(store, SINGLETON_ID).dismissed_proposals;
  const saveIds = (ids) => store.saveRecords([{ id: SINGLETON_ID, dismissed_proposals: ids }]);
  saveIds(union(getIds(), [id]));
  return () => saveIds(without(getIds(), id));
}

/** Removes every sample, rule and preference. Earlier drafts stay, but teach nothing more. */
export function resetVoice(workspace) {
  const undoFunctions = [
    deleteAllRecords(workspace.getStore(STYLE_SAMPLES)),
    deleteAllRecords(workspace.getStore(STYLE_RULES)),
    saveChanges(workspace.getStore(VOICE_SETTINGS), SINGLETON_ID, {
      ...VOICE_SETTINGS.defaults,
      reset_at: workspace.services.clock.now().toISOString(),
    }),
    saveChanges(
      workspace.getStore(PROFILE),
      workspace.profileId,
      pick(PROFILE.defaults, TONE_FIELDS),
    ),
  ];
  return () => undoFunctions.forEach((undoChange) => undoChange());
}
