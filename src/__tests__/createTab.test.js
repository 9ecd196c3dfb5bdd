import { screen, waitFor } from '@testing-library/react-native';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { fillField, openTab, pressControl } from '../../test/jest/interactions.js';
import { renderLocalApp } from '../../test/jest/renderLocalApp.js';

const RECORDS = [
  { id: 'bus', idea: 'Night bus', step: 'text' },
  { id: 'hall', idea: 'Town hall', kind: 'speech' },
];
const expectAbsent = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

async function openCreateTab() {
  await renderLocalApp({ records: [{ collection: DRAFTS, records: RECORDS }] });
  await openTab('Create');
}

async function chooseAction(name) {
  await openCreateTab();
  await pressControl('More actions for Night bus');
  await pressControl(name);
}

test('groups drafts by kind and step', async () => {
  await openCreateTab();
  expect(await screen.findByText('Posts · Text')).toBeOnTheScreen();
  expect(await screen.findByText('Speeches · Brief')).toBeOnTheScreen();
});

test('search keeps only the matching drafts', async () => {
  await openCreateTab();
  await screen.findByText('Speeches · Brief');
  await fillField('Search your writing', 'hall');
  await expectAbsent('Night bus');
  expect(screen.getByText('Town hall')).toBeOnTheScreen();
});

test('duplicates a draft', async () => {
  await chooseAction('Duplicate');
  expect(await screen.findByText('Night bus (copy)')).toBeOnTheScreen();
});

test('moves an archived draft to Archived', async () => {
  await chooseAction('Archive');
  await expectAbsent('Night bus');
  await pressControl('Archived', 'radio');
  expect(await screen.findByText('Night bus')).toBeOnTheScreen();
});

test('Undo restores a deleted draft', async () => {
  await chooseAction('Delete');
  await expectAbsent('Night bus');
  await pressControl('Undo');
  expect(await screen.findByText('Night bus')).toBeOnTheScreen();
});

test('a new draft keeps the kind that was chosen', async () => {
  await openCreateTab();
  await pressControl('Start something new');
  await pressControl('New reply');
  await fillField('Their text', 'Why the bus?');
  await pressControl('Back');
  expect(await screen.findByText('Replies · Brief')).toBeOnTheScreen();
});
