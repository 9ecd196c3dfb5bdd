import ItemTextFields from '../../components/page/ItemTextFields.js';
import PageItemFrame from '../../components/page/PageItemFrame.js';
import { usePageItemEditor } from '../../hooks/page/usePageItemEditor.js';

export default function PagePositionScreen({ route }) {
  const editor = usePageItemEditor('positions', route.params.itemId, route.params.values);
  return (
    <PageItemFrame editor={editor}>
      <ItemTextFields editor={editor} kind="position" />
    </PageItemFrame>
  );
}
