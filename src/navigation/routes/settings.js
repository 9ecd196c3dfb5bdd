import ExternalLinkObserver from '../../components/notifications/ExternalLinkObserver.js';
import NotificationObserver from '../../components/notifications/NotificationObserver.js';
import ReminderObserver from '../../components/notifications/ReminderObserver.js';
import AssistantSettingsScreen from '../../screens/settings/AssistantSettingsScreen.js';
import DeleteAccountScreen from '../../screens/settings/DeleteAccountScreen.js';
import LicensesScreen from '../../screens/settings/LicensesScreen.js';
import NotificationSettingsScreen from '../../screens/settings/NotificationSettingsScreen.js';
import PrivacyNoticeScreen from '../../screens/settings/PrivacyNoticeScreen.js';
import ProfileSettingsScreen from '../../screens/settings/ProfileSettingsScreen.js';
import SettingsScreen from '../../screens/settings/SettingsScreen.js';
import TopicSettingsScreen from '../../screens/settings/TopicSettingsScreen.js';

export const routes = {
  Settings: SettingsScreen,
  ProfileSettings: ProfileSettingsScreen,
  TopicSettings: TopicSettingsScreen,
  NotificationSettings: NotificationSettingsScreen,
  AssistantSettings: AssistantSettingsScreen,
  PrivacyNotice: PrivacyNoticeScreen,
  Licenses: LicensesScreen,
  DeleteAccount: DeleteAccountScreen,
};
export const observers = { ExternalLinkObserver, NotificationObserver, ReminderObserver };
