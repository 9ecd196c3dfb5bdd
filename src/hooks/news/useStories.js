import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ARTICLES, NEWS_SOURCES } from '../../../functions/domain/news/collections.js';
import { rankStories } from '../../../functions/domain/news/rankStories.js';
import { selectFeedArticles } from '../../../functions/domain/news/selectArticles.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useProfile } from '../useProfile.js';
import { useRecords, useSingleton } from '../useRecords.js';

/** Enough of the newest articles to find the top few stories. */
export const TOP_STORY_ARTICLE_COUNT = 300;

/** Returns `value` as it was when the screen was last focused, so a covered screen ranks nothing. */
function useFocusedValue(value) {
  const [focusedValue, setFocusedValue] = useState(value);
  if (useIsFocused() && value !== focusedValue) setFocusedValue(value);
  return focusedValue;
}

/** Returns the ranked stories among the newest `maxArticleCount` articles. */
export function useStories(maxArticleCount = Infinity) {
  const { clock } = useServices();
  const articles = useRecords(ARTICLES);
  const sources = useRecords(NEWS_SOURCES);
  const profile = useFocusedValue(useProfile());
  const [page] = useSingleton(PUBLIC_PAGE);
  const positions = useFocusedValue(page.positions);
  // Every score decays at one rate, so the passing of time never changes the order.
  return useMemo(
    () =>
      rankStories(selectFeedArticles(articles, sources).slice(0, maxArticleCount), {
        profile,
        positions,
        now: clock.now(),
      }),
    [articles, sources, profile, positions, maxArticleCount, clock],
  );
}
