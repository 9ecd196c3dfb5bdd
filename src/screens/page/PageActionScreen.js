import ItemTextFields from '../../components/page/ItemTextFields.js';
import PageItemFrame from '../../components/page/PageItemFrame.js';
import DateField from '../../design/DateField.js';
import { useToday } from '../../hooks/home/useToday.js';
import { usePageItemEditor } from '../../hooks/page/usePageItemEditor.js';
import { strings } from '../../i18n/strings.js';

/** With `postText`, the assistant drafts from that post instead of asking for a note. */
export default function PageActionScreen({ route }) {
  const { itemId, values, postText } = route.params;
  const { today } = useToday();
  const editor = usePageItemEditor('actions', itemId, { date: today, ...values });
  return (
    <PageItemFrame editor={editor}>
      <ItemTextFields editor={editor} kind="action" brief={postText}>
        <DateField
          label={strings.page.items.date}
          value={editor.item.date}
          onChange={(date) => editor.updateItem({ date })}
        />
      </ItemTextFields>
    </PageItemFrame>
  );
}
