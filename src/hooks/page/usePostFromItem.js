import { formatCalendarDate } from '../../i18n/format.js';
import { useDraftNavigation } from '../drafts/useDraftNavigation.js';
import { usePageMode } from './usePageMode.js';

/** Returns `startPost(item)`, which opens a new post with a position or an action as its idea. */
export function usePostFromItem() {
  const { startDraft } = useDraftNavigation();
  const { scope } = usePageMode();
  return ({ title, date, text }) => {
    const idea = [title, date && formatCalendarDate(date), text].filter(Boolean).join('\n');
    startDraft({ kind: 'post', scope, idea });
  };
}
