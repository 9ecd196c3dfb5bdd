import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { DRAFTS } from '../../functions/domain/drafts/collections.js';
import { fillField, pressControl } from '../../test/jest/interactions.js';
import { openDraft } from '../../test/jest/openDraft.js';
import { useAutoScroll } from '../hooks/assistant/useAutoScroll.js';

const FINISHED_SPEECH = {
  kind: 'speech',
  step: 'publish',
  body: 'word '.repeat(260),
  details: { occasion: 'Town hall' },
};

describe('speech', () => {
  test('sends the occasion, audience and minutes', async () => {
    const draft = jest.fn(() => ({ text: 'Hello', versions: ['Hello'] }));
    await openDraft(
      { kind: 'speech', details: { occasion: 'Town hall' } },
      { functions: { draft } },
    );
    await fillField('Audience', 'Parents');
    await screen.findByDisplayValue('Parents');
    await pressControl('5 min', 'radio');
    await screen.findByText('About 650 words');
    await pressControl('Draft · 1 credit');

    await screen.findByDisplayValue('Hello');
    expect(draft.mock.calls[0][0].details).toEqual({
      occasion: 'Town hall',
      audience: 'Parents',
      minutes: 5,
    });
  });

  test('the speaking time follows the text', async () => {
    await openDraft({ kind: 'speech', step: 'text', details: { minutes: 1 } });
    await fillField('Speech text', 'word '.repeat(195));
    expect(await screen.findByText('1 min 30 sec of 1 min · 30 sec over')).toBeVisible();
  });

  test('prints', async () => {
    const { printer } = await openDraft(FINISHED_SPEECH);
    await pressControl('Print');
    await waitFor(() =>
      expect(printer.printedPages[0].html).toMatch(/Town hall<\/h1>\s*<p[^>]*>word word/),
    );
  });

  test('hands a named PDF to the share sheet', async () => {
    const { log } = await openDraft(FINISHED_SPEECH);
    await pressControl('Save as PDF');
    await waitFor(() =>
      expect(log.sharedFiles).toEqual([
        { uri: expect.stringMatching(/Town-hall\.pdf$/), mimeType: 'application/pdf' },
      ]),
    );
  });
});

describe('teleprompter', () => {
  test('keeps the screen awake only while it is open', async () => {
    const { keepAwake } = await openDraft(FINISHED_SPEECH);
    await pressControl('Open teleprompter');
    await waitFor(() => expect(keepAwake.isLocked).toBe(true));
    await pressControl('Close teleprompter');
    await waitFor(() => expect(keepAwake.isLocked).toBe(false));
  });

  test('a slower pace lengthens the remaining time', async () => {
    await openDraft(FINISHED_SPEECH);
    await pressControl('Open teleprompter');
    await screen.findByText('2 min 0 sec left');
    await pressControl('Slower');
    expect(await screen.findByText('2 min 10 sec left')).toBeVisible();
  });
});

describe('useAutoScroll', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function scrollForSeconds(seconds) {
    const scrollView = { offset: 0, scrollTo: ({ y }) => (scrollView.offset = y) };
    const { result } = renderHook(() => useAutoScroll(10));
    const { ref, onLayout, onContentSizeChange } = result.current.scrollProps;
    ref.current = scrollView;
    act(() => {
      onLayout({ nativeEvent: { layout: { height: 500 } } });
      onContentSizeChange(400, 1500);
      result.current.toggleRunning();
    });
    act(() => jest.advanceTimersByTime(1000 * seconds));
    return { offset: scrollView.offset, isRunning: result.current.isRunning };
  }

  test('is halfway after half the duration', () => {
    expect(scrollForSeconds(5).offset).toBeCloseTo(500, -1);
  });

  test('stops at the end', () => {
    expect(scrollForSeconds(11)).toEqual({ offset: 1000, isRunning: false });
  });
});

describe('press release', () => {
  test('starts with the previous release’s press contact', async () => {
    const earlierRelease = {
      id: 'earlier',
      kind: 'press_release',
      idea: 'Earlier',
      details: { press_contact: 'Sam, 555-0142' },
    };
    await openDraft(
      { kind: 'press_release' },
      { records: [{ collection: DRAFTS, records: [earlierRelease] }] },
    );
    expect(await screen.findByLabelText('Press contact')).toHaveDisplayValue('Sam, 555-0142');
  });

  test('is copied with its headline and dateline', async () => {
    const { log } = await openDraft({
      kind: 'press_release',
      step: 'publish',
      body: 'It runs.',
      details: { headline: 'Bus saved' },
    });
    await pressControl('Copy');
    await screen.findByText('Copied');
    expect(log.copiedTexts[0]).toMatch(
      /^FOR IMMEDIATE RELEASE\n\nBus saved\n\nRiverton, Ohio, .* — It runs\./,
    );
  });
});

describe('reply', () => {
  test('needs the text that it answers', async () => {
    await openDraft({ kind: 'reply', idea: '', title: 'Reply to Sam' });
    await pressControl('Draft · 1 credit');
    expect(await screen.findByText('Paste the text you’re answering first.')).toBeVisible();
  });

  test('sends the pasted text and the stance', async () => {
    const draft = ({ source_text, details }) => ({ text: `${details.stance}: ${source_text}` });
    await openDraft({ kind: 'reply' }, { functions: { draft } });
    await fillField('Their text', 'Will you come?');
    await pressControl('Decline', 'radio');
    await screen.findByRole('radio', { name: 'Decline', checked: true });
    await pressControl('Draft · 1 credit');
    expect(await screen.findByDisplayValue('decline: Will you come?')).toBeVisible();
  });
});
