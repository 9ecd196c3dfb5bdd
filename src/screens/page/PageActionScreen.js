import { MAX_IDEA_LENGTH } from '../../../functions/domain/drafts/collections.js';
import { truncateText } from '../../../functions/domain/text.js';
import { getCalendarDate } from '../../../functions/domain/time.js';
import ItemTextFields from '../../components/page/ItemTextFields.js';
import PageItemFrame from '../../components/page/PageItemFrame.js';
import DateField from '../../design/DateField.js';
import { usePageItemEditor } from '../../hooks/page/usePageItemEditor.js';
import { useNow } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { strings } from '../../i18n/strings.js';

/** With `postText`, the assistant drafts from that post instead of asking for a note. */
export default function PageActionScreen({ route }) {
  const { itemId, values, postText } = route.params;
  const today = getCalendarDate(useNow(), useProfile().time_zone);
  const editor = usePageItemEditor('actions', itemId, { date: today, ...values });
  const brief = postText && truncateText(strings.page.actions.postBrief(postText), MAX_IDEA_LENGTH);
  return (
    <PageItemFrame editor={editor}>
      <ItemTextFields editor={editor} kind="action" brief={brief}>
        <DateField
          label={strings.page.items.date}
          value={editor.item.date}
          onChange={(date) => editor.updateItem({ date })}
        />
      </ItemTextFields>
    </PageItemFrame>
  );
}
