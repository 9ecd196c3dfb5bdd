import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppError } from '../../functions/domain/errors.js';
import { STYLE_RULES } from '../../functions/domain/voice/collections.js';
import { fillField, pressControl } from '../../test/jest/interactions.js';
import { openDraft } from '../../test/jest/openDraft.js';

const buildDraftResult = (...versions) => ({ text: versions[0], versions });
const stubDraft = (...versions) => ({ draft: () => buildDraftResult(...versions) });
const expectField = (label, text) =>
  waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text));
const WRITTEN_POST = { step: 'text', body: 'We can win.' };

/** A callable whose reply the test releases. */
function createPendingCall() {
  const call = {};
  const promise = new Promise((resolve) => (call.resolve = resolve));
  return Object.assign(call, { handler: () => promise });
}

async function draftPost(functions, options) {
  const services = await openDraft({}, { functions, ...options });
  await pressControl('Draft · 1 credit');
  return services;
}

describe('idea step', () => {
  test('a draft moved to official work is drafted as official', async () => {
    const draft = ({ scope }) => buildDraftResult(`Scope: ${scope}`);
    await openDraft({ scope: 'campaign' }, { profile: { role: 'both' }, functions: { draft } });
    await pressControl('Official', 'tab');
    await screen.findByRole('checkbox', { name: 'Explain a vote' });
    await pressControl('Draft · 1 credit');
    await expectField('Post text', 'Scope: official');
  });

  test('looking back at the idea keeps the draft under its furthest step', async () => {
    await openDraft(WRITTEN_POST);
    await pressControl('Idea', 'tab');
    await screen.findByLabelText('Your idea');
    await pressControl('Back');
    expect(await screen.findByText('Posts · Text')).toBeOnTheScreen();
  });
});

describe('text step', () => {
  test('a model text without samples leads to adding some', async () => {
    await draftPost(stubDraft('Version A'));
    await pressControl('Add samples');
    expect(await screen.findByLabelText('Something you wrote')).toBeOnTheScreen();
  });

  test('steps to the next version', async () => {
    await draftPost(stubDraft('Version A', 'Version B', 'Version C'));
    await pressControl('Next version');
    await expectField('Post text', 'Version B');
    expect(screen.getByText('Version 2 of 3')).toBeVisible();
  });

  test('offers Spanish for a translation without a search', async () => {
    await openDraft(WRITTEN_POST);
    await pressControl('Translate · 1 credit');
    await pressControl(/^Language/);
    expect(await screen.findByText(/^Spanish/)).toBeOnTheScreen();
  });

  test('shows why the rewrite of a prepared example failed', async () => {
    const entry = { id: '1', text: WRITTEN_POST.body, origin: 'example', model_entry_id: '1' };
    const rewrite = () => Promise.reject(new AppError('model_unchanged', 'text is unchanged'));
    await openDraft(
      { ...WRITTEN_POST, history: [entry], current_entry_id: entry.id },
      { functions: { rewrite } },
    );
    await pressControl('Shorter · 1 credit');
    expect(await screen.findByText(/found nothing to change/)).toBeVisible();
  });

  test('restores a version from the history', async () => {
    await draftPost(stubDraft('Version A', 'Version B', 'Version C'));
    await pressControl('History');
    await pressControl(/^Restore.*Version C/);
    await expectField('Post text', 'Version C');
  });

  test('offers a result that arrives after the user typed, instead of applying it', async () => {
    const call = createPendingCall();
    await draftPost({ draft: call.handler });
    await fillField('Post text', 'My own words');
    call.resolve(buildDraftResult('Model words'));

    await screen.findByText('From the assistant');
    await expectField('Post text', 'My own words');
    await pressControl('Use this');
    await expectField('Post text', 'Model words');
  });

  test('a paid result survives leaving the screen', async () => {
    const call = createPendingCall();
    await draftPost({ draft: call.handler });
    await screen.findByLabelText('Post text');
    await pressControl('Back');
    await screen.findByLabelText('Search your writing');
    call.resolve(buildDraftResult('Model words'));

    await pressControl(/^Night bus/);
    await expectField('Post text', 'Model words');
  });

  test('a rewrite shows what changed', async () => {
    await openDraft(WRITTEN_POST, { functions: { rewrite: () => ({ text: 'We will win.' }) } });
    await pressControl('Bolder · 1 credit');
    expect(await screen.findByLabelText('Removed: can Added: will')).toBeVisible();
  });

  test('a rewrite can be undone', async () => {
    await openDraft(WRITTEN_POST, { functions: { rewrite: () => ({ text: 'We will win.' }) } });
    await pressControl('Bolder · 1 credit');
    await pressControl('Undo rewrite');
    await expectField('Post text', 'We can win.');
  });

  test('sends a typed instruction', async () => {
    await openDraft(WRITTEN_POST, {
      functions: { rewrite: ({ instruction }) => ({ text: `Did: ${instruction}` }) },
    });
    await pressControl('Ask for a change · 1 credit');
    await fillField('What should change?', 'Add thanks');
    await pressControl('Rewrite · 1 credit');
    await expectField('Post text', 'Did: Add thanks');
  });

  test('rewrites are disabled offline', async () => {
    const { network } = await openDraft(WRITTEN_POST);
    network.emit(false);
    await screen.findByText(/The assistant needs a connection/);
    expect(screen.getByRole('button', { name: 'Shorter · 1 credit' })).toBeDisabled();
  });

  test('sends the draft’s own tone', async () => {
    const tone = { tone_formal: 80, tone_combative: 0 };
    const { backend } = await openDraft({ tone }, { functions: stubDraft('Text') });
    await pressControl('Draft · 1 credit');
    await expectField('Post text', 'Text');
    expect(backend.calls.find(({ name }) => name === 'draft').input.tone).toEqual(tone);
  });

  test('flags an avoided word in model output', async () => {
    const records = [
      { collection: STYLE_RULES, records: [{ id: 'rule', type: 'avoid', text: 'synergy' }] },
    ];
    await draftPost(stubDraft('Buses bring synergy.'), { records });
    expect(await screen.findByText(/“synergy”/)).toBeVisible();
  });

  test('"It’s right" clears a mark', async () => {
    await draftPost(stubDraft('1,400 riders count on it.'));
    await screen.findByText(/^Check “1,400 riders”/);
    await pressControl('It’s right');
    await waitFor(() => expect(screen.queryAllByText(/^Check “1,400 riders”/).length).toBe(0));
  });

  test('fills in a placeholder', async () => {
    await draftPost(stubDraft('Come on [date].'));
    await pressControl('Fill in');
    await fillField('Replace it with', 'May 4');
    await expectField('Replace it with', 'May 4');
    await pressControl('Done');
    await expectField('Post text', 'Come on May 4.');
  });

  test('reports the model’s text', async () => {
    const reportOutput = jest.fn(() => ({}));
    await draftPost({ ...stubDraft('Bad text'), reportOutput });
    await pressControl('Report this text');
    await pressControl('Offensive or harmful', 'radio');
    await pressControl('Send report');

    await screen.findByText('Report sent. Thank you.');
    expect(reportOutput).toHaveBeenCalledWith({
      kind: 'post',
      text: 'Bad text',
      reason: 'offensive',
      comment: '',
    });
  });
});

describe('adapt step', () => {
  test('a variant made before the text changed says so', async () => {
    await openDraft(WRITTEN_POST);
    await pressControl('Adapt for channels');
    await screen.findByLabelText('X text');
    await pressControl('Text', 'tab');
    await fillField('Post text', 'We won.');
    await pressControl('Adapt for channels');
    expect(await screen.findAllByText(/Your text changed after/)).toHaveLength(2);
  });

  test('holds an adaptation of a variant that the user edited', async () => {
    const adapt = ({ channels }) => ({
      variants: channels.map((channel) => ({ channel, text: 'Tailored' })),
      failures: [],
    });
    await openDraft(WRITTEN_POST, { functions: { adapt } });
    await pressControl('Adapt for channels');
    await fillField('X text', 'My X text');
    await expectField('X text', 'My X text');
    await pressControl('Tailor both · 2 credits');

    await screen.findByText('From the assistant, for X');
    await expectField('X text', 'My X text');
    await expectField('Facebook text', 'Tailored');
  });

  test('restores the typed text of a variant that the model shortened', async () => {
    const typedText = 'Keep the night bus. '.repeat(15);
    const adapt = () => ({ variants: [{ channel: 'x', text: 'Keep it.' }], failures: [] });
    await openDraft(WRITTEN_POST, { functions: { adapt } });
    await pressControl('Adapt for channels');
    await fillField('X text', typedText);
    await pressControl('Shorten · 1 credit');
    await expectField('X text', 'Keep it.');

    await pressControl('Restore my text');
    await expectField('X text', typedText);
  });

  test('replaces the curly quote that makes an SMS UCS-2', async () => {
    await openDraft({ step: 'adapt', body: 'We’re in.' });
    await pressControl('SMS', 'checkbox');
    await pressControl('Replace');
    await expectField('SMS text', "We're in.");
  });

  test('removes the accents that make a Spanish SMS UCS-2', async () => {
    await openDraft({ step: 'adapt', body: 'Reunión mañana.' });
    await pressControl('SMS', 'checkbox');
    await pressControl('Remove accents');
    await expectField('SMS text', 'Reunion mañana.');
  });
});

describe('publish step', () => {
  test('lists the remaining marks and placeholders', async () => {
    await draftPost(stubDraft('1,400 riders. Come on [date].'));
    await pressControl('Publish', 'tab');
    await screen.findByText('Still to check');
    expect(screen.getByText(/^Check “1,400 riders”/)).toBeVisible();
    expect(screen.getByText('[date] still needs filling in.')).toBeVisible();
  });

  test('still lists a placeholder once the post is marked published', async () => {
    await openDraft({ step: 'publish', body: 'Come on [date].' });
    await pressControl('Mark published');
    await screen.findByText(/^Marked as published/);
    expect(screen.getByText('[date] still needs filling in.')).toBeVisible();
  });

  test('copies the text with its disclaimer', async () => {
    const { log } = await openDraft({ ...WRITTEN_POST, step: 'publish' });
    fireEvent(await screen.findByLabelText('Disclaimer'), 'valueChange', true);
    await screen.findByText(/We can win. Paid for/);
    await pressControl('Copy Your text');
    await screen.findByText('Copied');
    expect(log.copiedTexts[0]).toMatch(/^We can win\.\n\nPaid for by Dana Reyes/);
  });

  test('the AI disclosure follows the writing language', async () => {
    await openDraft({ ...WRITTEN_POST, step: 'publish' }, { profile: { language: 'es' } });
    expect(await screen.findByText(/^Redactado con ayuda/)).toBeOnTheScreen();
  });

  test('opens X with the variant prefilled', async () => {
    const { log } = await openDraft({ step: 'text', body: 'Q&A #Ward3' });
    await pressControl('Adapt for channels');
    await pressControl('Continue to publish');
    await pressControl('Open X');
    await waitFor(() =>
      expect(log.openedUrls).toEqual(['https://x.com/intent/tweet?text=Q%26A%20%23Ward3']),
    );
  });
});
