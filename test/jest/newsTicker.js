import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ARTICLES } from '../../functions/domain/news/collections.js';
import { HOUR_MS } from '../../functions/domain/time.js';
import { TICKER_GESTURE_ID } from '../../src/hooks/news/useTicker.js';
import { createFakeDevice } from '../fakes/device/index.js';

/** In ranked order: the articles differ only in age. */
export const HEADLINES = [
  'Fair opens',
  'Chess final drawn',
  'Bakery turns fifty',
  'Choir wins prize',
  'Museum extends hours',
];

export function buildHeadlineRecords(headlineCount = HEADLINES.length) {
  const records = HEADLINES.slice(0, headlineCount).map((title, index) => ({
    id: `article-${index}`,
    title,
    source: 'Riverton Courier',
    url: `https://courier.example.org/${index}`,
    published_at: new Date(Date.now() - (index + 1) * HOUR_MS).toISOString(),
  }));
  return [{ collection: ARTICLES, records }];
}

/** Services with which the ticker stays still from launch, however slowly the app loads. */
export function createReducedMotionServices() {
  const { accessibility } = createFakeDevice();
  accessibility.reducedMotion.emit(true);
  return { accessibility };
}

export const getShownHeadline = () =>
  HEADLINES.find((title) => screen.queryByText(title, { includeHiddenElements: true }));

export function swipeTicker(translationX) {
  fireGestureHandler(getByGestureTestId(TICKER_GESTURE_ID), [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX },
  ]);
}
