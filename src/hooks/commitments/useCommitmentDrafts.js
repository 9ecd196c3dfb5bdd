import { listBackingActions } from '../../../functions/domain/commitments/commitments.js';
import { listActionsInMonth } from '../../../functions/domain/commitments/monthlyUpdate.js';
import { MAX_BODY_LENGTH, MAX_IDEA_LENGTH } from '../../../functions/domain/drafts/collections.js';
import { isBlank, truncateText } from '../../../functions/domain/text.js';
import { formatCalendarDate } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';
import { useDraftNavigation } from '../useDraftNavigation.js';

const text = strings.home.commitments;

function formatActionLine(action) {
  const date = action.date ? ` (${formatCalendarDate(action.date, 'monthDay')})` : '';
  const outcome = isBlank(action.text) ? '' : `: ${action.text.trim()}`;
  return `• ${action.title.trim()}${date}${outcome}`;
}

/** Starts official drafts from the actions on `page`. Neither needs the assistant or a connection. */
export function useCommitmentDrafts(page) {
  const { startDraft } = useDraftNavigation();
  const startOfficialPost = (idea, values) =>
    startDraft({
      kind: 'post',
      scope: 'official',
      idea: truncateText(idea, MAX_IDEA_LENGTH),
      ...values,
    });

  function startMonthlyUpdate(month) {
    const actionLines = listActionsInMonth(page, month).map(formatActionLine);
    const report = [text.monthly.opening(month), ...actionLines].join('\n\n');
    startOfficialPost(report, {
      purpose: 'monthly_update',
      step: 'text',
      title: text.monthly.title(month),
      body: truncateText(`${report}\n\n${text.monthly.closing}`, MAX_BODY_LENGTH),
    });
  }

  function startProgressReport(position) {
    const heading = text.updateIdea(position.title, text.statuses[position.status ?? 'planned']);
    const actionLines = listBackingActions(page, position).map(formatActionLine);
    startOfficialPost([heading, ...actionLines].join('\n'), { purpose: 'commitment_update' });
  }

  return { startMonthlyUpdate, startProgressReport };
}
