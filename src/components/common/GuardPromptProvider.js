import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { GuardPromptContext } from '../../contexts/GuardPromptContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import AppText from '../../design/AppText.js';
import ConfirmSheet from '../../design/ConfirmSheet.js';
import { useProfileUpdater } from '../../hooks/useProfile.js';
import { strings } from '../../i18n/strings.js';

const { consent, signUp } = strings.common;

/**
 * Shows the prompts of useActionGuard. The root has one. Put another around guarded controls
 * inside a BottomSheet, because iOS presents a second modal only from within the first.
 *
 * @param onLeave Called before navigating to sign-up, so an enclosing sheet can close.
 */
export default function GuardPromptProvider({ onLeave, children }) {
  const { clock, config } = useServices();
  const navigation = useNavigation();
  const updateProfile = useProfileUpdater();
  const [prompt, setPrompt] = useState(null);
  const closePrompt = () => setPrompt(null);

  function grantConsent() {
    updateProfile({ assistant_consent_at: clock.now().toISOString() });
    closePrompt();
    prompt.action();
  }

  function openSignUp() {
    closePrompt();
    onLeave?.();
    navigation.navigate('SignIn');
  }

  return (
    <GuardPromptContext value={setPrompt}>
      {children}
      <ConfirmSheet
        isOpen={prompt?.type === 'consent'}
        title={consent.title}
        message={consent.message(config.modelProviderName)}
        confirmLabel={consent.allow}
        cancelLabel={consent.decline}
        onConfirm={grantConsent}
        onClose={closePrompt}
      >
        <AppText color="textSecondary">{consent.details}</AppText>
      </ConfirmSheet>
      <ConfirmSheet
        isOpen={prompt?.type === 'sign_up'}
        title={signUp.title}
        message={signUp.message}
        confirmLabel={signUp.confirm}
        cancelLabel={signUp.decline}
        onConfirm={openSignUp}
        onClose={closePrompt}
      />
    </GuardPromptContext>
  );
}
