import { useNavigation } from '@react-navigation/native';
import Banner from '../../design/Banner.js';
import { strings } from '../../i18n/strings.js';

const text = strings.news;

/** Returns the `{ message, actionLabel }` of a problem that the user can fix, or null. */
export function findSourceProblem(sources, region) {
  const brokenSources = sources.filter(
    ({ section, status, is_muted }) => section === 'custom' && status === 'dead' && !is_muted,
  );
  if (brokenSources.length > 0) {
    return {
      message: text.sources.failingCount(brokenSources.length),
      actionLabel: text.sources.review,
    };
  }
  const isUncovered =
    sources.length > 0 &&
    sources.every(({ section, status }) => section === 'national' || status === 'dead');
  return isUncovered ? { message: text.uncovered(region), actionLabel: text.addSource } : null;
}

export default function SourceBanner({ problem }) {
  const navigation = useNavigation();
  return <Banner tone="primary" {...problem} onAction={() => navigation.navigate('NewsSources')} />;
}
