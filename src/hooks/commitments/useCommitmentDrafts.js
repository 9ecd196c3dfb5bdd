import { listBackingActions } from '../../../functions/domain/commitments/commitments.js';
import { listActionsInMonth } from '../../../functions/domain/commitments/monthlyUpdate.js';
import { MAX_BODY_LENGTH, MAX_IDEA_LENGTH } from '../../../functions/domain/drafts/collections.js';
import { getPrefilledTexts } from '../../../functions/domain/roles/prefilledTexts.js';
import { isBlank, truncateText } from '../../../functions/domain/text.js';
import { strings } from '../../i18n/strings.js';
import { useDraftNavigation } from '../drafts/useDraftNavigation.js';
import { useProfile } from '../useProfile.js';

const text = strings.home.commitments;

function formatActionLine(action, { formatMonthDay }) {
  const date = action.date ? ` (${formatMonthDay(action.date)})` : '';
  const outcome = isBlank(action.text) ? '' : `: ${action.text.trim()}`;
  return `• ${action.title.trim()}${date}${outcome}`;
}

/** Starts official drafts from the actions on `page`. Neither needs the assistant or a connection. */
export function useCommitmentDrafts(page) {
  const { startDraft } = useDraftNavigation();
  const prefilledTexts = getPrefilledTexts(useProfile());
  const formatActionLines = (actions) =>
    actions.map((action) => formatActionLine(action, prefilledTexts));
  const startOfficialPost = (idea, values) =>
    startDraft({
      kind: 'post',
      scope: 'official',
      idea: truncateText(idea, MAX_IDEA_LENGTH),
      ...values,
    });

  function startMonthlyUpdate(month) {
    const { monthlyOpening, monthlyClosing, formatMonth } = prefilledTexts;
    const actionLines = formatActionLines(listActionsInMonth(page, month));
    const report = [monthlyOpening(formatMonth(month)), ...actionLines].join('\n\n');
    startOfficialPost(report, {
      purpose: 'monthly_update',
      step: 'text',
      title: text.monthly.title(month),
      body: truncateText(`${report}\n\n${monthlyClosing}`, MAX_BODY_LENGTH),
    });
  }

  function startProgressReport(position) {
    const heading = text.updateIdea(position.title, text.statuses[position.status ?? 'planned']);
    const actionLines = formatActionLines(listBackingActions(page, position));
    startOfficialPost([heading, ...actionLines].join('\n'), { purpose: 'commitment_update' });
  }

  return { startMonthlyUpdate, startProgressReport };
}
