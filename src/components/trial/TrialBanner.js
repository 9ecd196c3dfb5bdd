import { useNavigation } from '@react-navigation/native';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import Banner from '../../design/Banner.js';
import { strings } from '../../i18n/strings.js';

/** Renders nothing outside the trial. */
export default function TrialBanner() {
  const navigation = useNavigation();
  if (!useWorkspace().isSandbox) return null;
  return (
    <Banner
      tone="primary"
      icon="flask-outline"
      message={strings.trial.banner}
      actionLabel={strings.trial.signUp}
      onAction={() => navigation.navigate('SignIn')}
    />
  );
}
