import ListItem from '../../design/ListItem.js';
import { formatCalendarDate } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';

export default function ActionItem({ action, ...itemProps }) {
  return (
    <ListItem
      title={action.title || strings.home.commitments.untitled}
      subtitle={action.date && formatCalendarDate(action.date)}
      {...itemProps}
    />
  );
}
