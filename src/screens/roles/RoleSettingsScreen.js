import { orderBy } from 'es-toolkit/array';
import { useState } from 'react';
import { summarizeCommitments } from '../../../functions/domain/commitments/commitments.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { PLANS } from '../../../functions/domain/plan/collections.js';
import { listLifeEvents } from '../../../functions/domain/roles/lifeEvents.js';
import { ROLE_TABLE } from '../../../functions/domain/roles/roleTable.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import ConnectionBanner from '../../components/common/ConnectionBanner.js';
import DateList from '../../components/roles/DateList.js';
import LifeEventList from '../../components/roles/LifeEventList.js';
import { ROLE_ICONS } from '../../components/roles/RoleChoices.js';
import RoleCorrectionSheet from '../../components/roles/RoleCorrectionSheet.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import ListSection from '../../design/ListSection.js';
import Screen from '../../design/Screen.js';
import SectionLabel from '../../design/SectionLabel.js';
import { useRoleState } from '../../hooks/roles/useRoleState.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useRecords } from '../../hooks/useRecords.js';
import { formatCalendarDate } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';

const text = strings.roles;

function RoleSettings() {
  const state = useRoleState();
  const openLink = useOpenLink();
  const closedPlans = useRecords(PLANS).filter(({ result }) => result);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { role, office, election_date } = state.profile;
  const lifeEventTypes = listLifeEvents(state);

  return (
    <>
      <ListGroup>
        <ListItem icon={ROLE_ICONS[role]} title={text.names[role]} subtitle={office} />
      </ListGroup>
      <SectionLabel>{text.dates}</SectionLabel>
      <DateList names={ROLE_TABLE[role].dateFields} hint={text.publishHint} />
      {lifeEventTypes.length > 0 && (
        <>
          <SectionLabel>{text.changesHeading}</SectionLabel>
          <LifeEventList types={lifeEventTypes} />
          <AppText variant="caption" color="textSecondary">
            {text.changesHint}
          </AppText>
        </>
      )}
      <ListSection title={text.workHeading}>
        {election_date && (
          <ListItem
            icon="map-outline"
            title={strings.plan.title}
            onPress={() => openLink({ name: 'plan' })}
          />
        )}
        {summarizeCommitments(state.page).totalCount > 0 && (
          <ListItem
            icon="checkmark-done-outline"
            title={strings.home.commitments.title}
            onPress={() => openLink({ name: 'commitments' })}
          />
        )}
      </ListSection>
      <ListSection title={text.historyHeading}>
        {orderBy(closedPlans, ['round'], ['desc']).map(({ id, result, result_date }) => (
          <ListItem
            key={id}
            title={text.results[result]}
            subtitle={formatCalendarDate(result_date)}
          />
        ))}
      </ListSection>
      <Button
        variant="text"
        isCompact
        label={text.correction.action}
        onPress={() => setIsCorrecting(true)}
      />
      {isCorrecting && <RoleCorrectionSheet onClose={() => setIsCorrecting(false)} />}
    </>
  );
}

export default function RoleSettingsScreen() {
  return (
    <Screen title={text.title}>
      <ConnectionBanner />
      <CollectionBoundary collections={[PLANS, PUBLIC_PAGE]}>
        <RoleSettings />
      </CollectionBoundary>
    </Screen>
  );
}
