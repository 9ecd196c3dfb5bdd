import { DESIGNS, MAX_DESIGN_TITLE_LENGTH } from '../../../functions/domain/designs/collections.js';
import BottomSheet from '../../design/BottomSheet.js';
import Button from '../../design/Button.js';
import TextField from '../../design/TextField.js';
import { useCollectionStore, useRecord } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const text = strings.designs.saved;

export default function RenameDesignSheet({ designId, onClose }) {
  const store = useCollectionStore(DESIGNS);
  const design = useRecord(DESIGNS, designId);
  return (
    <BottomSheet
      title={text.rename}
      onClose={onClose}
      footer={<Button label={strings.common.done} onPress={onClose} />}
    >
      <TextField
        autoFocus
        label={text.name}
        value={design?.title ?? ''}
        maxLength={MAX_DESIGN_TITLE_LENGTH}
        returnKeyType="done"
        onChangeText={(title) => store.updateRecord(designId, { title })}
        onSubmitEditing={() => onClose()}
      />
    </BottomSheet>
  );
}
