import { useForm } from 'react-hook-form';
import { MAX_POSITION_COUNT, PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { MAX_ITEM_TITLE_LENGTH } from '../../../functions/domain/page/editor/items.js';
import { useServices } from '../../contexts/ServicesContext.js';
import FormTextField from '../../design/FormTextField.js';
import { useSingleton } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';
import { requireText } from '../../utils/formRules.js';
import FormSheet from '../common/FormSheet.js';

const text = strings.home.commitments;

export default function AddCommitmentSheet({ onClose }) {
  const { createId } = useServices();
  const [{ positions }, savePage] = useSingleton(PUBLIC_PAGE);
  const form = useForm({ defaultValues: { title: '' } });
  const isFull = positions.length >= MAX_POSITION_COUNT;

  function addCommitment({ title }) {
    const position = { id: createId(), title: title.trim(), text: '', status: 'planned' };
    savePage({ positions: [...positions, position] });
  }

  return (
    <FormSheet
      title={text.add}
      form={form}
      disabledReason={isFull && text.limitReached(MAX_POSITION_COUNT)}
      onSave={addCommitment}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="title"
        rules={requireText(text.titleRequired)}
        label={text.titleLabel}
        placeholder={text.titlePlaceholder}
        maxLength={MAX_ITEM_TITLE_LENGTH}
      />
    </FormSheet>
  );
}
