import IdentityFields from '../../components/onboarding/IdentityFields.js';
import RoleFields from '../../components/onboarding/RoleFields.js';
import TopicFields from '../../components/onboarding/TopicFields.js';
import VoiceFields from '../../components/onboarding/VoiceFields.js';
import { useSession } from '../../contexts/SessionContext.js';
import AppText from '../../design/AppText.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import ProgressBar from '../../design/ProgressBar.js';
import Screen from '../../design/Screen.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useOnboarding } from '../../hooks/useOnboarding.js';
import { strings } from '../../i18n/strings.js';

const text = strings.onboarding;
const STEPS = [
  { Fields: RoleFields, ...text.role },
  { Fields: IdentityFields, ...text.identity },
  { Fields: TopicFields, ...text.topics },
  { Fields: VoiceFields, ...text.voice },
];

export default function OnboardingScreen() {
  const session = useSession();
  const { form, stepIndex, setStepIndex, finishOnboarding } = useOnboarding();
  const finishing = useAsyncAction(finishOnboarding, { isErrorInline: true });
  const { Fields, title, subtitle } = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const stepCounter = text.stepCounter(stepIndex + 1, STEPS.length);
  const goBack = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null;
  useBackButton(goBack);

  // Only the mounted step's fields are validated.
  const submitStep = form.handleSubmit(() =>
    isLastStep ? finishing.runAction() : setStepIndex(stepIndex + 1),
  );

  return (
    <Screen
      scrollKey={stepIndex}
      onBack={goBack}
      trailing={
        <AppText variant="caption" color="textSecondary">
          {stepCounter}
        </AppText>
      }
      toolbar={<ProgressBar label={stepCounter} value={stepIndex + 1} max={STEPS.length} />}
      footer={
        <>
          {isLastStep && finishing.errorMessage && (
            <Banner tone="error" message={finishing.errorMessage} />
          )}
          <Button
            label={isLastStep ? text.finish : strings.common.continue}
            isLoading={finishing.isRunning}
            onPress={submitStep}
          />
        </>
      }
    >
      <AppText variant="title">{title}</AppText>
      <AppText color="textSecondary">{subtitle}</AppText>
      <Fields control={form.control} />
      {stepIndex === 0 && (
        <Button variant="text" isCompact label={text.useOtherAccount} onPress={session.signOut} />
      )}
    </Screen>
  );
}
