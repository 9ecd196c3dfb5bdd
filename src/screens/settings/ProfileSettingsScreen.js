import SyncIndicator from '../../components/common/SyncIndicator.js';
import IdentityFields from '../../components/onboarding/IdentityFields.js';
import Screen from '../../design/Screen.js';
import { useProfileForm } from '../../hooks/useProfileForm.js';
import { strings } from '../../i18n/strings.js';

export default function ProfileSettingsScreen() {
  const control = useProfileForm(['display_name', 'region', 'country', 'language', 'time_zone']);
  return (
    <Screen title={strings.settings.items.ProfileSettings.title} trailing={<SyncIndicator />}>
      <IdentityFields control={control} />
    </Screen>
  );
}
