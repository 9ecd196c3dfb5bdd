import { useMemo } from 'react';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { countRecentPosts, sortByRecency } from '../../../functions/domain/drafts/groupDrafts.js';
import { computeHealthScores } from '../../../functions/domain/health/computeHealthScores.js';
import ConnectionBanner from '../../components/common/ConnectionBanner.js';
import DraftItem from '../../components/drafts/DraftItem.js';
import CreditsMeter from '../../components/home/CreditsMeter.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import Column from '../../design/Column.js';
import ListGroup from '../../design/ListGroup.js';
import ProgressRing from '../../design/ProgressRing.js';
import Row from '../../design/Row.js';
import Screen from '../../design/Screen.js';
import SectionLabel from '../../design/SectionLabel.js';
import { useDraftNavigation } from '../../hooks/useDraftNavigation.js';
import { useNow } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useRecords } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const text = strings.home;
const RECENT_DRAFT_COUNT = 3;

export default function HomeScreen() {
  const profile = useProfile();
  const drafts = useRecords(DRAFTS);
  const now = useNow();
  const { openDraft, startBlankPost } = useDraftNavigation();
  const { total } = computeHealthScores({ recentPostCount: countRecentPosts(drafts, now) });
  const recentDrafts = useMemo(
    () =>
      sortByRecency(drafts.filter(({ status }) => status === 'draft')).slice(0, RECENT_DRAFT_COUNT),
    [drafts],
  );

  return (
    <Screen
      overline={profile.office}
      title={text.greeting(now.getHours(), profile.display_name.split(' ')[0])}
    >
      <ConnectionBanner />
      <Button icon="create-outline" label={strings.drafts.newPost} onPress={startBlankPost} />
      <Card>
        <Row gap="md">
          <ProgressRing label={text.health} value={total} />
          <Column gap="none" flex={1}>
            <AppText variant="heading">{text.health}</AppText>
            <AppText variant="caption" color="textSecondary">
              {text.healthHint}
            </AppText>
          </Column>
        </Row>
        <CreditsMeter />
      </Card>
      {recentDrafts.length > 0 && (
        <>
          <SectionLabel>{text.recentDrafts}</SectionLabel>
          <ListGroup>
            {recentDrafts.map((draft) => (
              <DraftItem key={draft.id} draft={draft} now={now} onPress={openDraft} />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
