import { STYLE_SAMPLES } from '../../../functions/domain/voice/collections.js';
import AppText from '../../design/AppText.js';
import BottomSheet from '../../design/BottomSheet.js';
import Button from '../../design/Button.js';
import FieldFrame from '../../design/FieldFrame.js';
import { useCollectionStore, useRecord } from '../../hooks/useRecords.js';
import { useUndoableDelete } from '../../hooks/useUndoableDelete.js';
import { strings } from '../../i18n/strings.js';
import SampleKindControl from './SampleKindControl.js';

const text = strings.voice.samples;

export default function SampleSheet({ sampleId, onClose }) {
  const store = useCollectionStore(STYLE_SAMPLES);
  const sample = useRecord(STYLE_SAMPLES, sampleId);
  const deleteWithUndo = useUndoableDelete(STYLE_SAMPLES);
  if (sample === null) return null;

  function handleDelete() {
    onClose();
    deleteWithUndo([sampleId], text.deleted);
  }

  const footer = (
    <>
      <FieldFrame label={text.kindLabel}>
        <SampleKindControl
          value={sample.kind}
          onChange={(kind) => store.updateRecord(sampleId, { kind })}
        />
      </FieldFrame>
      <Button
        variant="destructive"
        icon="trash-outline"
        label={text.delete}
        onPress={handleDelete}
      />
    </>
  );
  return (
    <BottomSheet title={text.sheetTitle} onClose={onClose} footer={footer}>
      <AppText selectable>{sample.text}</AppText>
    </BottomSheet>
  );
}
