import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  MAX_INSTRUCTION_LENGTH,
  MAX_PHRASE_LENGTH,
  STYLE_RULES,
} from '../../../functions/domain/voice/collections.js';
import { validateRule } from '../../../functions/domain/voice/rules/validateRule.js';
import BottomSheet from '../../design/BottomSheet.js';
import Button from '../../design/Button.js';
import ConfirmSheet from '../../design/ConfirmSheet.js';
import FormTextField from '../../design/FormTextField.js';
import { useCollectionStore } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const text = strings.voice.rules;
const PHRASE_PROPS = { maxLength: MAX_PHRASE_LENGTH, autoCapitalize: 'none' };
const INSTRUCTION_PROPS = { maxLength: MAX_INSTRUCTION_LENGTH, multiline: true };

/** Edits `rule`, or creates it when it has no `id`. */
export default function RuleSheet({ rule, onClose }) {
  const store = useCollectionStore(STYLE_RULES);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ defaultValues: { text: rule.text, replacement: rule.replacement } });
  const { title, label, placeholder } = text.types[rule.type];

  const getFieldProps = (name) => ({
    control,
    name,
    rules: {
      validate(_, values) {
        const otherRules = store.getRecords().filter(({ id }) => id !== rule.id);
        const problem = validateRule({ ...rule, ...values }, otherRules)[name];
        return problem === null || text.problems[problem];
      },
    },
  });

  const saveRule = handleSubmit((values) => {
    const { id, type } = rule;
    store.saveRecords([
      { id, type, text: values.text.trim(), replacement: values.replacement.trim() },
    ]);
    onClose();
  });

  return (
    <BottomSheet
      title={title}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={<Button label={strings.common.save} onPress={saveRule} />}
    >
      <FormTextField
        autoFocus
        label={label}
        placeholder={placeholder}
        {...getFieldProps('text')}
        {...(rule.type === 'instruction' ? INSTRUCTION_PROPS : PHRASE_PROPS)}
      />
      {rule.type === 'replace' && (
        <FormTextField
          label={text.replacementLabel}
          placeholder={text.replacementPlaceholder}
          {...getFieldProps('replacement')}
          {...PHRASE_PROPS}
        />
      )}
      <ConfirmSheet
        isDestructive
        isOpen={isConfirmingDiscard}
        title={text.discardTitle}
        message={text.discardMessage}
        confirmLabel={text.discard}
        cancelLabel={text.keepEditing}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </BottomSheet>
  );
}
