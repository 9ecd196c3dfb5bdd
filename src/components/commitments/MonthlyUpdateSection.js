import {
  listActionsInMonth,
  listRecentMonths,
} from '../../../functions/domain/commitments/monthlyUpdate.js';
import ListItem from '../../design/ListItem.js';
import ListSection from '../../design/ListSection.js';
import { useCommitmentDrafts } from '../../hooks/commitments/useCommitmentDrafts.js';
import { useToday } from '../../hooks/home/useToday.js';
import { strings } from '../../i18n/strings.js';

const text = strings.home.commitments.monthly;

/** Offers an update for this month and the last, where they have actions. */
export default function MonthlyUpdateSection({ page }) {
  const { today } = useToday();
  const { startMonthlyUpdate } = useCommitmentDrafts(page);
  const months = listRecentMonths(today)
    .map((month) => ({ month, actionCount: listActionsInMonth(page, month).length }))
    .filter(({ actionCount }) => actionCount > 0);
  return (
    <ListSection title={text.heading}>
      {months.map(({ month, actionCount }) => (
        <ListItem
          key={month}
          icon="newspaper-outline"
          title={text.action(month)}
          subtitle={text.source(actionCount)}
          onPress={() => startMonthlyUpdate(month)}
        />
      ))}
      {months.length === 0 && (
        <ListItem
          icon="newspaper-outline"
          tone="neutral"
          title={text.emptyTitle}
          subtitle={text.empty}
        />
      )}
    </ListSection>
  );
}
