import SyncIndicator from '../../components/common/SyncIndicator.js';
import TopicFields from '../../components/onboarding/TopicFields.js';
import Screen from '../../design/Screen.js';
import { useProfileForm } from '../../hooks/useProfileForm.js';
import { strings } from '../../i18n/strings.js';

export default function TopicSettingsScreen() {
  const control = useProfileForm(['topics']);
  return (
    <Screen title={strings.settings.items.TopicSettings.title} trailing={<SyncIndicator />}>
      <TopicFields control={control} />
    </Screen>
  );
}
