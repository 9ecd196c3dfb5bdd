import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getCampaignTitle } from '../../../functions/domain/campaigns/campaignTitle.js';
import { CAMPAIGNS } from '../../../functions/domain/campaigns/collections.js';
import { pickOwnerFields } from '../../../functions/domain/records/defineCollection.js';
import ConfirmSheet from '../../design/ConfirmSheet.js';
import IconButton from '../../design/IconButton.js';
import MenuSheet from '../../design/MenuSheet.js';
import { useCampaignNavigation } from '../../hooks/campaigns/useCampaignNavigation.js';
import { useCollectionStore } from '../../hooks/useRecords.js';
import { useUndoableDelete } from '../../hooks/useUndoableDelete.js';
import { strings } from '../../i18n/strings.js';

const text = strings.campaigns;

/** A header button with its menu. `items` come before Duplicate and Delete. */
export default function CampaignMenu({ campaign, items = [] }) {
  const navigation = useNavigation();
  const store = useCollectionStore(CAMPAIGNS);
  const deleteWithUndo = useUndoableDelete(CAMPAIGNS);
  const { openCampaign } = useCampaignNavigation();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const title = getCampaignTitle(campaign) || text.untitled;
  const isDraft = campaign.status === 'draft';

  function deleteCampaign() {
    closeSheet();
    navigation.goBack();
    // A device cannot write a report's counts, so only a draft can be restored.
    if (isDraft) deleteWithUndo([campaign.id], text.deleted);
    else store.deleteRecords([campaign.id]);
  }

  const duplicateCampaign = () =>
    openCampaign(store.createRecord(pickOwnerFields(CAMPAIGNS, campaign)));
  const menuItems = [
    ...items,
    { icon: 'copy-outline', title: strings.common.duplicate, onPress: duplicateCampaign },
    (isDraft || campaign.finished_at) && {
      icon: 'trash-outline',
      tone: 'error',
      title: strings.common.delete,
      onPress: isDraft ? deleteCampaign : () => setSheetName('delete'),
    },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={strings.common.moreActions(title)}
        onPress={() => setSheetName('menu')}
      />
      <MenuSheet
        title={title}
        items={menuItems}
        isOpen={sheetName === 'menu'}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isDestructive
        {...text.deleteSent}
        confirmLabel={strings.common.delete}
        isOpen={sheetName === 'delete'}
        onConfirm={deleteCampaign}
        onClose={closeSheet}
      />
    </>
  );
}
