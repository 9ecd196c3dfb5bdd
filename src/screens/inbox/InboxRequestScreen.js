import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { normalizePhone } from '../../../functions/domain/contacts/phone.js';
import { isValidEmail, normalizeEmail } from '../../../functions/domain/email.js';
import {
  ENTERED_SOURCES,
  INBOX_MESSAGES,
  MAX_MESSAGE_LENGTH,
  MAX_SENDER_NAME_LENGTH,
} from '../../../functions/domain/inbox/collections.js';
import { getMessageContent } from '../../../functions/domain/inbox/messageContent.js';
import { isBlank } from '../../../functions/domain/text.js';
import Button from '../../design/Button.js';
import DiscardGuard from '../../design/DiscardGuard.js';
import FieldFrame from '../../design/FieldFrame.js';
import FormField from '../../design/FormField.js';
import FormTextField from '../../design/FormTextField.js';
import Screen from '../../design/Screen.js';
import SegmentedControl from '../../design/SegmentedControl.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useCollectionStore, useRecord } from '../../hooks/useRecords.js';
import { useScope } from '../../hooks/useScope.js';
import { strings } from '../../i18n/strings.js';
import { requireText } from '../../utils/formRules.js';

const { request: texts, sources } = strings.inbox;
const SOURCE_OPTIONS = ENTERED_SOURCES.map((value) => ({ value, label: sources[value] }));

const validateEmail = (input) =>
  isBlank(input) || isValidEmail(normalizeEmail(input)) || texts.emailInvalid;

/** Adds a request that was taken by phone or in person or, with `messageId`, edits one. */
export default function InboxRequestScreen({ navigation, route }) {
  const showSnackbar = useSnackbar();
  const { country } = useProfile();
  const { scope: currentScope, scopes } = useScope();
  const store = useCollectionStore(INBOX_MESSAGES);
  const storedMessage = useRecord(INBOX_MESSAGES, route.params?.messageId);
  const message = storedMessage ?? { scope: currentScope, entered: { source: ENTERED_SOURCES[0] } };
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { ...getMessageContent(message), scope: message.scope },
  });
  const { isDirty, isSubmitSuccessful } = formState;
  const scopeOptions = scopes.map((value) => ({ value, label: strings.roles.scopes[value] }));
  const validatePhone = (input) =>
    isBlank(input) || normalizePhone(input, country) !== null || texts.phoneInvalid;

  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  function saveRequest({ scope, source, name, email, phone, text }) {
    const entered = {
      source,
      name: name.trim(),
      email: normalizeEmail(email) || null,
      phone: normalizePhone(phone, country),
      text: text.trim(),
    };
    store.saveRecords([{ id: message.id, scope, entered }]);
    showSnackbar({ message: texts.saved });
  }

  return (
    <Screen
      title={route.params?.messageId ? strings.inbox.message.edit : texts.add}
      footer={<Button label={strings.common.save} onPress={handleSubmit(saveRequest)} />}
    >
      <FieldFrame label={texts.source}>
        <FormField
          component={SegmentedControl}
          control={control}
          name="source"
          options={SOURCE_OPTIONS}
        />
      </FieldFrame>
      {scopes.length > 1 && (
        <FieldFrame label={texts.scope}>
          <FormField
            component={SegmentedControl}
            control={control}
            name="scope"
            options={scopeOptions}
          />
        </FieldFrame>
      )}
      <FormTextField
        control={control}
        name="text"
        multiline
        label={texts.text}
        maxLength={MAX_MESSAGE_LENGTH}
        rules={requireText(texts.textRequired)}
      />
      <FormTextField
        control={control}
        name="name"
        label={texts.name}
        maxLength={MAX_SENDER_NAME_LENGTH}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="email"
        label={texts.email}
        hint={texts.emailHint}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        rules={{ validate: validateEmail }}
      />
      <FormTextField
        control={control}
        name="phone"
        label={texts.phone}
        inputMode="tel"
        rules={{ validate: validatePhone }}
      />
      <DiscardGuard isActive={isDirty && !isSubmitSuccessful} {...texts.discard} />
    </Screen>
  );
}
