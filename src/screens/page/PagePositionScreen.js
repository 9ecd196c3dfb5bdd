import ItemTextFields from '../../components/page/ItemTextFields.js';
import PageItemFrame from '../../components/page/PageItemFrame.js';
import Button from '../../design/Button.js';
import { usePageItemEditor } from '../../hooks/page/usePageItemEditor.js';
import { usePageMode } from '../../hooks/page/usePageMode.js';
import { strings } from '../../i18n/strings.js';

export default function PagePositionScreen({ navigation, route }) {
  const { itemId, values } = route.params;
  const isCommitment = usePageMode().positionsHeading === 'commitments';
  const initialValues = isCommitment ? { ...values, status: 'planned' } : values;
  const editor = usePageItemEditor('positions', itemId, initialValues);
  return (
    <PageItemFrame editor={editor}>
      <ItemTextFields editor={editor} kind="position" />
      {isCommitment && editor.isStored && (
        <Button
          variant="text"
          icon="checkmark-done-outline"
          label={strings.page.commitments.trackProgress}
          onPress={() => navigation.navigate('Commitment', { positionId: itemId })}
        />
      )}
    </PageItemFrame>
  );
}
