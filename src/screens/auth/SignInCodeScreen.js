import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CODE_LENGTH, normalizeCode } from '../../../functions/domain/auth/signInCode.js';
import { useSession } from '../../contexts/SessionContext.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Screen from '../../design/Screen.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import TextField from '../../design/TextField.js';
import { FONT_FAMILIES } from '../../design/tokens.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCountdown } from '../../hooks/useCountdown.js';
import { strings } from '../../i18n/strings.js';

const text = strings.auth.code;
const RESEND_DELAY_SECONDS = 30;

/** Digits typed or pasted after a complete code start a new one. */
function getEnteredCode(input, previousCode) {
  const digits = normalizeCode(input);
  const isAppended =
    previousCode.length === CODE_LENGTH &&
    digits.length > CODE_LENGTH &&
    digits.startsWith(previousCode);
  return (isAppended ? digits.slice(CODE_LENGTH) : digits).slice(0, CODE_LENGTH);
}

export default function SignInCodeScreen({ route }) {
  const { email } = route.params;
  const session = useSession();
  const showSnackbar = useSnackbar();
  const [code, setCode] = useState('');
  const [submittedCode, setSubmittedCode] = useState(null);
  const [resendSeconds, restartCountdown] = useCountdown(RESEND_DELAY_SECONDS);
  const verification = useAsyncAction((digits) => session.verifyCode(email, digits), {
    isErrorInline: true,
  });
  const resending = useAsyncAction(async () => {
    await session.requestCode(email);
    setCode('');
    restartCountdown();
    showSnackbar({ message: text.resent });
  });

  function submitCode(digits) {
    setSubmittedCode(digits);
    if (digits.length === CODE_LENGTH) verification.runAction(digits);
  }

  // The input has no maxLength, which would cut a pasted "123 456" before it gets here.
  function handleChangeText(input) {
    const digits = getEnteredCode(input, code);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) submitCode(digits);
  }

  const submitError = code.length < CODE_LENGTH ? text.incomplete : verification.errorMessage;
  const isUnreachable = verification.error?.code === 'server_unreachable';
  return (
    <Screen
      footer={
        <Button
          label={isUnreachable ? strings.common.tryAgain : text.submit}
          isLoading={verification.isRunning}
          onPress={() => submitCode(code)}
        />
      }
    >
      <AppText variant="title">{text.title}</AppText>
      <AppText color="textSecondary">{text.subtitle(email)}</AppText>
      <TextField
        label={text.label}
        value={code}
        onChangeText={handleChangeText}
        error={code === submittedCode ? submitError : null}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputStyle={styles.code}
      />
      <Button
        variant="text"
        label={resendSeconds > 0 ? text.resendIn(resendSeconds) : text.resend}
        isDisabled={resendSeconds > 0}
        isLoading={resending.isRunning}
        onPress={resending.runAction}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, letterSpacing: 10, minHeight: 64 },
});
