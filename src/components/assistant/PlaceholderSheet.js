import { useState } from 'react';
import { isBlank } from '../../../functions/domain/text.js';
import BottomSheet from '../../design/BottomSheet.js';
import Button from '../../design/Button.js';
import TextField from '../../design/TextField.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { strings } from '../../i18n/strings.js';

const text = strings.assistant.factCheck;
const MAX_VALUE_LENGTH = 500;

export default function PlaceholderSheet({ placeholder, onSubmit, onClose }) {
  const [value, setValue] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  // onSubmit throws when the value takes the text past its length limit.
  const { runAction: submitValue } = useAsyncAction(() => {
    setIsSubmitted(true);
    if (isBlank(value)) return;
    onSubmit(value.trim());
    onClose();
  });

  return (
    <BottomSheet
      title={text.fillInTitle(placeholder)}
      onClose={onClose}
      footer={<Button label={strings.common.done} onPress={submitValue} />}
    >
      <TextField
        autoFocus
        label={text.fillInLabel}
        maxLength={MAX_VALUE_LENGTH}
        returnKeyType="done"
        value={value}
        error={isSubmitted && isBlank(value) ? text.valueRequired : null}
        onChangeText={setValue}
        onSubmitEditing={submitValue}
      />
    </BottomSheet>
  );
}
