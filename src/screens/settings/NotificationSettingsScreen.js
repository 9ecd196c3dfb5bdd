import {
  NOTIFICATION_PREFS,
  NOTIFICATION_TYPES,
} from '../../../functions/domain/notifications/collections.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import SyncIndicator from '../../components/common/SyncIndicator.js';
import PreferenceCard from '../../components/notifications/PreferenceCard.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import AppText from '../../design/AppText.js';
import Screen from '../../design/Screen.js';
import SectionLabel from '../../design/SectionLabel.js';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationSettings.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { strings } from '../../i18n/strings.js';

const text = strings.notifications;

export default function NotificationSettingsScreen() {
  const { isSandbox, services } = useWorkspace();
  const { status, requestPermission } = useNotificationPermission();
  const actionsByStatus = {
    denied: {
      label: text.enableInSettings,
      onPress: useAsyncAction(services.links.openSystemSettings).runAction,
    },
    undetermined: { label: text.allow, onPress: useAsyncAction(requestPermission).runAction },
  };
  return (
    <Screen title={text.title} trailing={<SyncIndicator />}>
      <CollectionBoundary collections={[NOTIFICATION_PREFS]}>
        {NOTIFICATION_TYPES.map((type) => (
          <PreferenceCard
            key={type}
            type={type}
            permissionAction={isSandbox ? null : actionsByStatus[status]}
          />
        ))}
        <SectionLabel>{text.closedAppHeading}</SectionLabel>
        <AppText color="textSecondary">{text.closedAppNote}</AppText>
      </CollectionBoundary>
    </Screen>
  );
}
