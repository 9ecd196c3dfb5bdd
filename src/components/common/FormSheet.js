import { useState } from 'react';
import Banner from '../../design/Banner.js';
import BottomSheet from '../../design/BottomSheet.js';
import Button from '../../design/Button.js';
import { strings } from '../../i18n/strings.js';
import DisabledReason from './DisabledReason.js';

const text = strings.home.discard;

/** A sheet that saves a react-hook-form `form`, and asks before it discards changes. */
export default function FormSheet({ title, form, disabledReason, onSave, onClose, children }) {
  const [isDiscardOffered, setIsDiscardOffered] = useState(false);
  const { isDirty } = form.formState;
  const submitForm = form.handleSubmit((values) => {
    onSave(values);
    onClose();
  });
  const footer = (
    <>
      {isDiscardOffered && (
        <Banner message={text.question} actionLabel={text.confirm} onAction={onClose} />
      )}
      <DisabledReason reason={disabledReason} />
      <Button
        label={strings.common.save}
        isDisabled={Boolean(disabledReason)}
        onPress={submitForm}
      />
    </>
  );
  return (
    <BottomSheet
      title={title}
      footer={footer}
      onClose={isDirty ? () => setIsDiscardOffered(true) : onClose}
    >
      {children}
    </BottomSheet>
  );
}
