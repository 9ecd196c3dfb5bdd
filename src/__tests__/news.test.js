import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fillField, openTab, pressControl } from '../../test/jest/interactions.js';
import {
  buildHeadlineRecords,
  createReducedMotionServices,
  getShownHeadline,
  HEADLINES,
  swipeTicker,
} from '../../test/jest/newsTicker.js';
import { renderLocalApp } from '../../test/jest/renderLocalApp.js';
import {
  TICKER_GESTURE_ID,
  TICKER_INTERVAL_MS,
  VISIBILITY_CHECK_INTERVAL_MS,
} from '../hooks/news/useTicker.js';

const functions = { refreshNews: () => ({}) };

describe('ticker', () => {
  const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
  const stubTickerTop = (top) =>
    View.prototype.measureInWindow.mockImplementation((onMeasure) => onMeasure(0, top, 360, 100));
  afterEach(() => {
    jest.useRealTimers();
    View.prototype.measureInWindow.mockReset();
  });

  /** The app loads on real timers with the ticker held, and the ticker then starts on fake ones. */
  async function renderTicker() {
    const services = await renderLocalApp({
      records: buildHeadlineRecords(),
      functions,
      services: createReducedMotionServices(),
    });
    await screen.findByText(HEADLINES[0]);
    jest.useFakeTimers();
    act(() => services.accessibility.reducedMotion.emit(false));
    return services;
  }

  test('resumes a full interval after a swipe', async () => {
    await renderTicker();
    await advanceTime(TICKER_INTERVAL_MS / 2);
    act(() => swipeTicker(-120));
    await advanceTime(TICKER_INTERVAL_MS - 1);
    expect(getShownHeadline()).toBe(HEADLINES[1]);
    await advanceTime(1);
    expect(getShownHeadline()).toBe(HEADLINES[2]);
  });

  test('wraps to the last headline on a swipe right', async () => {
    await renderTicker();
    act(() => swipeTicker(120));
    expect(getShownHeadline()).toBe(HEADLINES.at(-1));
  });

  test('resumes when scrolled back onto the screen', async () => {
    await renderTicker();
    stubTickerTop(-200);
    await advanceTime(VISIBILITY_CHECK_INTERVAL_MS);
    stubTickerTop(200);
    await advanceTime(VISIBILITY_CHECK_INTERVAL_MS);
    await advanceTime(TICKER_INTERVAL_MS);
    expect(getShownHeadline()).toBe(HEADLINES[1]);
  });

  test.each([
    ['under a finger', () => getByGestureTestId(TICKER_GESTURE_ID).handlers.onBegin()],
    ['behind another tab', () => fireEvent.press(screen.getByLabelText('Create'))],
    ['when scrolled above the screen', () => stubTickerTop(-200)],
    ['when it is below the screen', () => stubTickerTop(5000)],
    ['in the background', ({ appLifecycle }) => appLifecycle.emit(false)],
    ['with a screen reader', ({ accessibility }) => accessibility.screenReader.emit(true)],
    ['with reduced motion', ({ accessibility }) => accessibility.reducedMotion.emit(true)],
  ])('pauses %s', async (description, pauseTicker) => {
    const services = await renderTicker();
    act(() => {
      pauseTicker(services);
    });
    await advanceTime(VISIBILITY_CHECK_INTERVAL_MS);
    await advanceTime(TICKER_INTERVAL_MS);
    expect(getShownHeadline()).toBe(HEADLINES[0]);
  });
});

describe('News tab', () => {
  async function renderNews() {
    const services = await renderLocalApp({ hasSamples: true, functions });
    await openTab('News');
    await screen.findByText('Ward 3 rents rise for a fourth year');
    return services;
  }

  test('shows cached stories under an offline banner', async () => {
    const { network } = await renderNews();
    network.emit(false);
    expect(await screen.findByText(/Showing saved stories/)).toBeVisible();
    expect(screen.getByText('Ward 3 rents rise for a fourth year')).toBeOnTheScreen();
  });

  test('starts a post about a story with the purpose of taking a position', async () => {
    await renderNews();
    await pressControl('Draft a post');
    expect(await screen.findByRole('checkbox', { name: 'Take a position' })).toBeChecked();
  });

  test('says when a search matches nothing', async () => {
    await renderNews();
    await pressControl('Search');
    await fillField('Search news', 'zeppelin');
    expect(await screen.findByText('No stories match')).toBeOnTheScreen();
  });

  test('takes a mention marked "Not me" out of the unread count until Undo', async () => {
    await renderNews();
    await pressControl('Mentions · 2', 'tab');
    fireEvent.press((await screen.findAllByRole('button', { name: 'Not me' }))[0]);
    await screen.findByRole('tab', { name: 'Mentions · 1' });
    await pressControl('Undo');
    expect(await screen.findByRole('tab', { name: 'Mentions · 2' })).toBeVisible();
  });
});
