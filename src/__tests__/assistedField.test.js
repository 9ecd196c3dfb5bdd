import { screen, waitFor } from '@testing-library/react-native';
import { PUBLIC_PAGE } from '../../functions/domain/page/collections.js';
import { SINGLETON_ID } from '../../functions/domain/records/defineCollection.js';
import { fillField, openTab, pressControl } from '../../test/jest/interactions.js';
import { renderLocalApp } from '../../test/jest/renderLocalApp.js';

/** Drafts the page's bio from one answer. The model repeats the answer and invents a figure. */
async function draftBio(page = { headline: 'Hello' }) {
  await renderLocalApp({
    records: [{ collection: PUBLIC_PAGE, records: [{ id: SINGLETON_ID, ...page }] }],
    functions: { draft: ({ idea }) => ({ text: `${idea}, with 900 patients.` }) },
  });
  await openTab('Page');
  await pressControl(/^Photo and bio/);
  await pressControl('Draft for me');
  await fillField('What work have you done?', 'A nurse for 14 years');
  await pressControl('Draft · 1 credit');
}

test('drafts from the user’s answers', async () => {
  await draftBio();
  await waitFor(() =>
    expect(screen.getByLabelText('Bio')).toHaveDisplayValue(
      'A nurse for 14 years, with 900 patients.',
    ),
  );
});

test('text saved to the page does not vouch for its own figures', async () => {
  await draftBio();
  expect(await screen.findByText(/^Check “/)).toHaveTextContent(/“900 patients”/);
});

test('does not replace the user’s own text without asking', async () => {
  await draftBio({ bio: 'My own bio' });
  await screen.findByText('From the assistant');
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('My own bio');
});

test('"Draft for me" is disabled offline, with the reason', async () => {
  const { network } = await renderLocalApp({
    records: [{ collection: PUBLIC_PAGE, records: [{ id: SINGLETON_ID, headline: 'Hello' }] }],
  });
  await openTab('Page');
  await pressControl(/^Photo and bio/);
  await screen.findByRole('button', { name: 'Draft for me' });
  network.emit(false);
  await screen.findByText(/The assistant needs a connection/);
  expect(screen.getByRole('button', { name: 'Draft for me' })).toBeDisabled();
});
