import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { SINGLETON_ID } from '../../functions/domain/records/defineCollection.js';
import { VOICE_SETTINGS } from '../../functions/domain/voice/collections.js';
import { fillField, pressControl } from '../../test/jest/interactions.js';
import { renderLocalApp } from '../../test/jest/renderLocalApp.js';
import { strings } from '../i18n/strings.js';

const PROPOSAL = /You changed “citizens” to “neighbors” in 3 drafts/;

async function openMyVoice(options) {
  const services = await renderLocalApp(options);
  await pressControl('Settings');
  await pressControl(/^My voice/);
  await screen.findByText('How you write');
  return services;
}

async function writePost(text) {
  await renderLocalApp({ hasSamples: true });
  await pressControl('New post');
  await pressControl('Write it myself');
  await fillField('Post text', text);
}

const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

describe('samples', () => {
  test('pasting several texts adds each distinct one', async () => {
    await openMyVoice();
    await pressControl('Add samples');
    await fillField('Something you wrote', 'We won.\n---\nThank you all.\n---\nwe won');
    await pressControl('Add 3 samples');
    await expectText('2 samples added. Skipped 1 you already had.');
  });

  test('an imported file can be split into one post a paragraph', async () => {
    const { files } = await openMyVoice();
    files.stubPickedFile('posts.txt', '\ufeffWe won.\r\n\r\nThank you, José.');
    await pressControl('Add samples');
    await pressControl('Import a text file');
    fireEvent(await screen.findByLabelText('Each paragraph is its own post'), 'valueChange', true);
    await pressControl('Add 2 samples');
    await expectText('2 samples');
  });

  test('a file that is not plain text is refused with the reason', async () => {
    const { files } = await openMyVoice();
    files.stubPickedFile('speech.pdf', '%PDF-1.7');
    await pressControl('Add samples');
    await pressControl('Import a text file');
    await expectText(/That isn’t a plain text file/);
  });

  test('three answers yield the first traits', async () => {
    await openMyVoice();
    await pressControl('Answer three questions');
    for (const [index, prompt] of strings.voice.samples.questions.prompts.entries()) {
      await fillField(prompt, `We care about our street, number ${index}.`);
    }
    await pressControl('Save my answers');
    await expectText('Says “we”');
  });

  test('a published post that the user wrote can become a sample', async () => {
    await writePost('We filled the room again last night.');
    await pressControl('Adapt for channels');
    await pressControl('Continue to publish');
    await pressControl('Mark published');
    await pressControl('Use as a sample');
    await expectText('This is one of your writing samples.');
  });

  test('Writing samples offers an earlier published post', async () => {
    const draft = {
      id: 'draft-1',
      body: 'We filled the room again.',
      published_at: '2026-01-01T12:00:00.000Z',
    };
    await openMyVoice({ records: [{ collection: DRAFTS, records: [draft] }] });
    await pressControl('Writing samples');
    await pressControl('Use “We filled the room again.” as a sample');
    await expectText(/^From a draft/);
  });

  test('deleting a sample updates My voice', async () => {
    await openMyVoice({ hasSamples: true });
    await pressControl('Writing samples');
    await pressControl(/we filled the room/);
    await pressControl('Delete sample');
    await pressControl('Back');
    await expectText('11 samples');
  });
});

describe('My voice', () => {
  test('a trait that is switched off is stored on the server', async () => {
    const { backend } = await openMyVoice({ hasSamples: true });
    await pressControl('Short sentences');
    fireEvent(await screen.findByLabelText('Use this in my drafts'), 'valueChange', false);
    await waitFor(() =>
      expect(backend.server.readData(VOICE_SETTINGS, SINGLETON_ID)).toMatchObject({
        disabled_traits: ['short_sentences'],
      }),
    );
  });

  test('the example sentence follows the sliders', async () => {
    await openMyVoice({ profile: { tone_formal: 0, tone_combative: 0 } });
    fireEvent(screen.getByLabelText('Calm to combative'), 'valueChange', 100);
    await expectText(/Enough excuses, folks/);
  });

  test('"Always" turns a proposal into a rule', async () => {
    await openMyVoice({ hasSamples: true });
    await pressControl('Always');
    await pressControl('My rules');
    await expectText('“neighbors,” not “citizens”');
  });

  test('"Forget it" removes a proposal', async () => {
    await openMyVoice({ hasSamples: true });
    await expectText(PROPOSAL);
    await pressControl('Forget it');
    await waitFor(() => expect(screen.queryAllByText(PROPOSAL).length).toBe(0));
  });

  test('a reset removes samples, rules and proposals', async () => {
    await openMyVoice({ hasSamples: true });
    await pressControl('Reset my voice');
    await pressControl('Reset everything');
    await expectText(/Add three or more/);
    expect(screen.queryByText(/4 words to avoid/)).toBeNull();
    expect(screen.queryByText(PROPOSAL)).toBeNull();
  });

  test('Undo reverses a reset', async () => {
    await openMyVoice({ hasSamples: true });
    await pressControl('Reset my voice');
    await pressControl('Reset everything');
    await pressControl('Undo');
    await expectText('12 samples');
    await expectText(/4 words to avoid/);
  });

  test('closing an unsaved rule asks before discarding it', async () => {
    await openMyVoice();
    await pressControl('My rules');
    await pressControl('Add a word');
    await fillField('Word or phrase', 'synergy');
    await pressControl('Close');
    await expectText('Discard this change?');
  });
});

describe('in the composer', () => {
  test("a text in the user's style is rated, with a reason", async () => {
    await writePost(
      'Neighbors, the pool is closed again. Kids need it. We can open it. Come say so with us. #Ward3',
    );
    await expectText('Sounds like you');
    await expectText('Your opening “Neighbors,”');
  });

  test('an avoided word is flagged', async () => {
    await writePost('We met stakeholders.');
    await expectText('“stakeholders” is on your list of words to avoid.');
  });

  test('an avoided word is highlighted in the text', async () => {
    await writePost('We met stakeholders.');
    const highlight = await screen.findByText('stakeholders', { includeHiddenElements: true });
    expect(highlight.props.style).toHaveProperty('backgroundColor');
  });

  test('"Fix" applies a swap', async () => {
    await writePost('We utilize the bus.');
    await pressControl('Fix');
    expect(await screen.findByDisplayValue('We use the bus.')).toBeOnTheScreen();
  });
});
