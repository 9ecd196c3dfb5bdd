import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { isValidEmail, normalizeEmail } from '../../../functions/domain/email.js';
import { useSession } from '../../contexts/SessionContext.js';
import AppText from '../../design/AppText.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import FormTextField from '../../design/FormTextField.js';
import Screen from '../../design/Screen.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { strings } from '../../i18n/strings.js';

const text = strings.auth.email;
const EMAIL_RULES = { validate: (value) => isValidEmail(normalizeEmail(value)) || text.invalid };

export default function SignInScreen({ navigation }) {
  const session = useSession();
  const { expiredEmail, workspace } = useStore(session.state);
  const { control, handleSubmit } = useForm({ defaultValues: { email: expiredEmail ?? '' } });

  async function requestCode(values) {
    const email = normalizeEmail(values.email);
    await session.requestCode(email);
    navigation.navigate('SignInCode', { email });
  }
  const { runAction, isRunning, errorMessage } = useAsyncAction(requestCode, {
    isErrorInline: true,
  });
  const submitForm = handleSubmit((values) => runAction(values));

  return (
    <Screen
      footer={
        <Button
          label={errorMessage ? strings.common.tryAgain : text.submit}
          isLoading={isRunning}
          onPress={submitForm}
        />
      }
    >
      <AppText variant="title">{text.title}</AppText>
      <AppText color="textSecondary">{text.subtitle}</AppText>
      {expiredEmail !== null && <Banner tone="primary" message={text.expired} />}
      {workspace?.isSandbox && <Banner message={text.trialWarning} />}
      <FormTextField
        control={control}
        name="email"
        rules={EMAIL_RULES}
        label={text.label}
        placeholder={text.placeholder}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button
        variant="text"
        label={strings.settings.items.PrivacyNotice.title}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </Screen>
  );
}
