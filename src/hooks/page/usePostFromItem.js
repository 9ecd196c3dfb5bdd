import { getPageScope } from '../../../functions/domain/page/publication.js';
import { formatCalendarDate } from '../../i18n/format.js';
import { useDraftNavigation } from '../useDraftNavigation.js';
import { useProfile } from '../useProfile.js';
import { usePageEditor } from './usePageEditor.js';

/** Returns `startPost(item)`, which opens a new post with a position or an action as its idea. */
export function usePostFromItem() {
  const { startDraft } = useDraftNavigation();
  const scope = getPageScope({ profile: useProfile(), page: usePageEditor().page });
  return ({ title, date, text }) => {
    const idea = [title, date && formatCalendarDate(date), text].filter(Boolean).join('\n');
    startDraft({ kind: 'post', scope, idea });
  };
}
