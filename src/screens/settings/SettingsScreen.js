import AccountSection from '../../components/settings/AccountSection.js';
import { useAppearanceSetting } from '../../components/settings/AppearanceProvider.js';
import TrialActions from '../../components/trial/TrialActions.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import Screen from '../../design/Screen.js';
import SectionLabel from '../../design/SectionLabel.js';
import SegmentedControl from '../../design/SegmentedControl.js';
import { strings } from '../../i18n/strings.js';

const text = strings.settings;
const APPEARANCE_OPTIONS = Object.entries(text.appearance.options).map(([value, label]) => ({
  value,
  label,
}));
const ROUTE_ICONS_BY_SECTION = {
  you: {
    ProfileSettings: 'person-outline',
    RoleSettings: 'flag-outline',
    TopicSettings: 'pricetags-outline',
  },
  work: {
    MyVoice: 'mic-outline',
    WritingSamples: 'documents-outline',
    BrandKit: 'color-palette-outline',
    NewsSources: 'newspaper-outline',
  },
  app: { NotificationSettings: 'notifications-outline', AssistantSettings: 'sparkles-outline' },
  about: { PrivacyNotice: 'lock-closed-outline', Licenses: 'document-text-outline' },
};

export default function SettingsScreen({ navigation }) {
  const { isSandbox } = useWorkspace();
  const [appearance, setAppearance] = useAppearanceSetting();

  const renderSection = (section) => (
    <>
      <SectionLabel>{text.sections[section]}</SectionLabel>
      <ListGroup>
        {Object.entries(ROUTE_ICONS_BY_SECTION[section]).map(([routeName, icon]) => (
          <ListItem
            key={routeName}
            icon={icon}
            {...text.items[routeName]}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListGroup>
    </>
  );

  return (
    <Screen title={text.title}>
      {renderSection('you')}
      {renderSection('work')}
      {renderSection('app')}
      <SectionLabel>{text.appearance.heading}</SectionLabel>
      <SegmentedControl options={APPEARANCE_OPTIONS} value={appearance} onChange={setAppearance} />
      <SectionLabel>{text.sections.account}</SectionLabel>
      {isSandbox ? <TrialActions /> : <AccountSection />}
      {renderSection('about')}
    </Screen>
  );
}
