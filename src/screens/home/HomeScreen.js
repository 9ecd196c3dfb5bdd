import { getFirstName } from '../../../functions/domain/campaigns/personalize.js';
import { INBOX_MESSAGES } from '../../../functions/domain/inbox/collections.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { PLANS } from '../../../functions/domain/plan/collections.js';
import { SCOPE_TABLE } from '../../../functions/domain/roles/roleTable.js';
import ProfileAvatar from '../../components/assets/ProfileAvatar.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import ConnectionBanner from '../../components/common/ConnectionBanner.js';
import CommitmentSummary from '../../components/home/CommitmentSummary.js';
import CountdownSummary from '../../components/home/CountdownSummary.js';
import ElectionResultPrompt from '../../components/home/ElectionResultPrompt.js';
import FirstStepsSection from '../../components/home/FirstStepsSection.js';
import HealthCard from '../../components/home/HealthCard.js';
import OpenCommitmentsSection from '../../components/home/OpenCommitmentsSection.js';
import PlaceholderCard from '../../components/home/PlaceholderCard.js';
import PlanStepsSection from '../../components/home/PlanStepsSection.js';
import QuickActions from '../../components/home/QuickActions.js';
import RecentDraftsSection from '../../components/home/RecentDraftsSection.js';
import ScopeSwitch from '../../components/home/ScopeSwitch.js';
import { SUMMARY_CARD_HEIGHT } from '../../components/home/SummaryCard.js';
import TodaySection from '../../components/home/TodaySection.js';
import WrapUpSection from '../../components/home/WrapUpSection.js';
import NewsTicker from '../../components/news/NewsTicker.js';
import TrialBanner from '../../components/trial/TrialBanner.js';
import Screen from '../../design/Screen.js';
import Touchable from '../../design/Touchable.js';
import { SIZES } from '../../design/tokens.js';
import { HEALTH_COLLECTIONS } from '../../hooks/health/useHealth.js';
import { PLAN_COLLECTIONS } from '../../hooks/plan/usePlan.js';
import { useNow } from '../../hooks/useNow.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useScope } from '../../hooks/useScope.js';
import { strings } from '../../i18n/strings.js';

const text = strings.home;

// The components that SCOPE_TABLE[scope].home names.
const SUMMARIES = {
  countdown: { Summary: CountdownSummary, collections: PLAN_COLLECTIONS },
  commitments: { Summary: CommitmentSummary, collections: [PUBLIC_PAGE] },
};
const SECTIONS = { plan_steps: PlanStepsSection, open_commitments: OpenCommitmentsSection };
const SECTION_PLACEHOLDER = <PlaceholderCard height={120} />;

export default function HomeScreen() {
  const { office, display_name } = useProfile();
  const now = useNow();
  const openLink = useOpenLink();
  const layout = SCOPE_TABLE[useScope().scope].home;
  const { Summary, collections } = SUMMARIES[layout.summary];
  const ScopeSection = SECTIONS[layout.section];
  const avatar = (
    <Touchable label={text.settings} onPress={() => openLink({ name: 'settings' })}>
      <ProfileAvatar size={SIZES.touchTarget} />
    </Touchable>
  );

  return (
    <Screen
      overline={office}
      title={text.greeting(now.getHours(), getFirstName(display_name) ?? display_name)}
      trailing={avatar}
    >
      <TrialBanner />
      <ConnectionBanner />
      <ScopeSwitch />
      <ElectionResultPrompt />
      <CollectionBoundary
        isErrorHidden
        collections={collections}
        loadingView={<PlaceholderCard height={SUMMARY_CARD_HEIGHT} />}
      >
        <Summary />
      </CollectionBoundary>
      <NewsTicker />
      <QuickActions />
      <CollectionBoundary
        collections={[...HEALTH_COLLECTIONS, INBOX_MESSAGES, PLANS]}
        loadingView={SECTION_PLACEHOLDER}
      >
        <HealthCard />
        <TodaySection />
        <FirstStepsSection />
        <WrapUpSection />
        <CollectionBoundary collections={collections} loadingView={SECTION_PLACEHOLDER}>
          <ScopeSection />
        </CollectionBoundary>
        <RecentDraftsSection />
      </CollectionBoundary>
    </Screen>
  );
}
