import SyncIndicator from '../../components/common/SyncIndicator.js';
import TopicPicker from '../../components/onboarding/TopicPicker.js';
import Screen from '../../design/Screen.js';
import { useProfile, useProfileUpdater } from '../../hooks/useProfile.js';
import { strings } from '../../i18n/strings.js';

export default function TopicSettingsScreen() {
  const profile = useProfile();
  const updateProfile = useProfileUpdater();
  return (
    <Screen title={strings.settings.items.TopicSettings.title} trailing={<SyncIndicator />}>
      <TopicPicker
        profile={profile}
        value={profile.topics}
        onChange={(topics) => updateProfile({ topics })}
      />
    </Screen>
  );
}
