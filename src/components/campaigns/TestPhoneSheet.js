import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { formatPhone, normalizePhone } from '../../../functions/domain/contacts/phone.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import AppText from '../../design/AppText.js';
import Banner from '../../design/Banner.js';
import BottomSheet from '../../design/BottomSheet.js';
import Button from '../../design/Button.js';
import FormTextField from '../../design/FormTextField.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useProfile } from '../../hooks/useProfile.js';
import { strings } from '../../i18n/strings.js';
import { requireText } from '../../utils/formRules.js';

const text = strings.campaigns.test;

/** Confirms the owner's number with a texted code. */
export default function TestPhoneSheet({ onConfirmed, onClose }) {
  const workspace = useWorkspace();
  const { country } = useProfile();
  const [textedPhone, setTextedPhone] = useState(null);
  const { control, handleSubmit } = useForm({ defaultValues: { phone: '', code: '' } });
  const validatePhone = (value) =>
    normalizePhone(value, country) !== null || strings.contacts.form.phoneInvalid;

  async function requestCode(values) {
    const phone = normalizePhone(values.phone, country);
    await workspace.callFunction('requestPhoneCode', { phone });
    setTextedPhone(phone);
  }

  async function confirmCode({ code }) {
    await workspace.callFunction('confirmPhoneCode', { phone: textedPhone, code });
    onClose();
    onConfirmed();
  }

  const action = useAsyncAction(textedPhone ? confirmCode : requestCode, { isErrorInline: true });
  const footer = (
    <Button
      label={textedPhone ? text.confirm : text.sendCode}
      isLoading={action.isRunning}
      onPress={handleSubmit(action.runAction)}
    />
  );
  return (
    <BottomSheet title={text.phoneTitle} footer={footer} onClose={onClose}>
      <AppText color="textSecondary">
        {textedPhone ? text.codeMessage(formatPhone(textedPhone, country)) : text.phoneMessage}
      </AppText>
      {textedPhone ? (
        <>
          <FormTextField
            autoFocus
            control={control}
            name="code"
            label={text.code}
            inputMode="numeric"
            autoComplete="one-time-code"
            rules={requireText(text.codeRequired)}
          />
          <Button
            isCompact
            variant="text"
            label={text.restart}
            onPress={() => setTextedPhone(null)}
          />
        </>
      ) : (
        <FormTextField
          control={control}
          name="phone"
          label={text.phone}
          inputMode="tel"
          autoComplete="tel"
          rules={{ validate: validatePhone }}
        />
      )}
      {action.errorMessage && <Banner tone="error" message={action.errorMessage} />}
    </BottomSheet>
  );
}
