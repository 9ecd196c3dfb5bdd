import Button from '../../design/Button.js';
import IconButton from '../../design/IconButton.js';
import { useListTexts } from '../../hooks/page/useListTexts.js';
import { strings } from '../../i18n/strings.js';
import SyncIndicator from '../common/SyncIndicator.js';
import PageEditorFrame from './PageEditorFrame.js';

/** The screen of one list item. `editor` is the result of usePageItemEditor. */
export default function PageItemFrame({ editor, children }) {
  const texts = useListTexts(editor.field);
  const trailing = (
    <>
      <SyncIndicator />
      <IconButton icon="trash-outline" label={texts.delete} onPress={editor.deleteItem} />
    </>
  );
  return (
    <PageEditorFrame
      title={texts.noun}
      trailing={editor.isStored && trailing}
      footer={<Button label={strings.common.done} onPress={editor.finishEditing} />}
    >
      {children}
    </PageEditorFrame>
  );
}
