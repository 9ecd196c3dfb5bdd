import CampaignComposer from '../../components/campaigns/CampaignComposer.js';
import CampaignReport from '../../components/campaigns/CampaignReport.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import Screen from '../../design/Screen.js';
import StatusView from '../../design/StatusView.js';
import { useCampaignEditor } from '../../hooks/campaigns/useCampaignEditor.js';
import { MESSAGE_COLLECTIONS } from '../../hooks/campaigns/useCampaignMessage.js';
import { strings } from '../../i18n/strings.js';

const text = strings.campaigns;

function CampaignView({ campaignId, values }) {
  const editor = useCampaignEditor({ campaignId, values });
  if (campaignId && !editor.isStored) {
    return (
      <Screen title={text.title}>
        <StatusView icon="mail-outline" {...text.missing} />
      </Screen>
    );
  }
  return editor.campaign.status === 'draft' ? (
    <CampaignComposer {...editor} />
  ) : (
    <CampaignReport campaign={editor.campaign} />
  );
}

/** Shows the composer for a draft and the report otherwise, and follows the server between the two. */
export default function CampaignScreen({ route }) {
  const { campaignId, values } = route.params ?? {};
  return (
    <CollectionBoundary collections={MESSAGE_COLLECTIONS} screenTitle={text.title}>
      <CampaignView key={campaignId} campaignId={campaignId} values={values} />
    </CollectionBoundary>
  );
}
