import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  listBackingActions,
  toggleBackingAction,
} from '../../../functions/domain/commitments/commitments.js';
import { COMMITMENT_STATUSES, PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import ActionItem from '../../components/commitments/ActionItem.js';
import { STATUS_APPEARANCES } from '../../components/commitments/CommitmentItem.js';
import LinkActionsSheet from '../../components/commitments/LinkActionsSheet.js';
import RecordActionSheet from '../../components/commitments/RecordActionSheet.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import ConnectionBanner from '../../components/common/ConnectionBanner.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import IconButton from '../../design/IconButton.js';
import ListItem from '../../design/ListItem.js';
import ListSection from '../../design/ListSection.js';
import Screen from '../../design/Screen.js';
import SectionLabel from '../../design/SectionLabel.js';
import StatusView from '../../design/StatusView.js';
import { useCommitmentDrafts } from '../../hooks/commitments/useCommitmentDrafts.js';
import { useDesignNavigation } from '../../hooks/designs/useDesignNavigation.js';
import { useSingleton } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const text = strings.home.commitments;

function Commitment({ positionId }) {
  const navigation = useNavigation();
  const [page, savePage] = useSingleton(PUBLIC_PAGE);
  const { startProgressReport } = useCommitmentDrafts(page);
  const { startDesign } = useDesignNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const position = page.positions.find(({ id }) => id === positionId);
  if (!position) {
    return (
      <Screen title={text.detailTitle}>
        <StatusView icon="trash-outline" tone="neutral" title={text.missingTitle} />
      </Screen>
    );
  }

  const closeSheet = () => setOpenSheet(null);
  const savePosition = (changedPosition) =>
    savePage({
      positions: page.positions.map((item) => (item === position ? changedPosition : item)),
    });
  const startImage = () =>
    startDesign({
      source: 'commitment',
      scope: 'official',
      title: position.title,
      text: position.text,
    });

  return (
    <Screen
      title={text.detailTitle}
      trailing={
        <IconButton
          isFilled
          icon="create-outline"
          label={text.editWording}
          onPress={() => navigation.navigate('PagePosition', { itemId: positionId })}
        />
      }
      footer={<Button label={text.action.record} onPress={() => setOpenSheet('record')} />}
    >
      <ConnectionBanner />
      <AppText variant="title">{position.title || text.untitled}</AppText>
      {Boolean(position.text) && <AppText color="textSecondary">{position.text}</AppText>}
      <SectionLabel>{text.statusHeading}</SectionLabel>
      <ChipGroup>
        {COMMITMENT_STATUSES.map((status) => (
          <Chip
            key={status}
            role="radio"
            icon={STATUS_APPEARANCES[status].icon}
            label={text.statuses[status]}
            isSelected={status === position.status}
            onPress={() => savePosition({ ...position, status })}
          />
        ))}
      </ChipGroup>
      <ListSection title={text.actionsHeading}>
        {listBackingActions(page, position).map((action) => (
          <ActionItem
            key={action.id}
            action={action}
            onPress={() => navigation.navigate('PageAction', { itemId: action.id })}
          />
        ))}
        {page.actions.length > 0 ? (
          <ListItem
            icon="link-outline"
            title={text.linkActions}
            onPress={() => setOpenSheet('link')}
          />
        ) : (
          <ListItem title={text.actionCount(0)} subtitle={text.noActions} />
        )}
      </ListSection>
      <ListSection title={text.tellHeading}>
        <ListItem
          icon="create-outline"
          title={text.writeUpdate}
          onPress={() => startProgressReport(position)}
        />
        {position.status === 'delivered' && (
          <ListItem icon="color-palette-outline" title={text.makeImage} onPress={startImage} />
        )}
      </ListSection>
      {openSheet === 'record' && <RecordActionSheet positionId={positionId} onClose={closeSheet} />}
      {openSheet === 'link' && (
        <LinkActionsSheet
          actions={page.actions}
          selectedIds={position.action_ids ?? []}
          onToggle={(actionId) => savePosition(toggleBackingAction(position, actionId))}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export default function CommitmentScreen({ route }) {
  return (
    <CollectionBoundary collections={[PUBLIC_PAGE]} screenTitle={text.detailTitle}>
      <Commitment positionId={route.params.positionId} />
    </CollectionBoundary>
  );
}
