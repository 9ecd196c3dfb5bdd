import { useForm } from 'react-hook-form';
import BottomSheet from '../../design/BottomSheet.js';
import Button from '../../design/Button.js';
import FormTextField from '../../design/FormTextField.js';
import { strings } from '../../i18n/strings.js';
import { requireText } from '../../utils/formRules.js';

/** Asks for one short name. `children`, such as existing choices, appear above the field. */
export default function NameSheet({
  title,
  initialName = '',
  requiredMessage,
  onSubmit,
  onClose,
  children,
  ...fieldProps
}) {
  const { control, handleSubmit } = useForm({ defaultValues: { name: initialName } });
  const submitName = handleSubmit(({ name }) => {
    onClose();
    onSubmit(name.trim());
  });
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<Button label={strings.common.save} onPress={submitName} />}
    >
      {children}
      <FormTextField
        control={control}
        name="name"
        autoFocus={!children}
        enterKeyHint="done"
        rules={requireText(requiredMessage)}
        onSubmitEditing={() => submitName()}
        {...fieldProps}
      />
    </BottomSheet>
  );
}
