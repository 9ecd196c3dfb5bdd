import { orderBy } from 'es-toolkit/array';
import { useController, useWatch } from 'react-hook-form';
import { getCampaignTitle } from '../../../functions/domain/campaigns/campaignTitle.js';
import { CAMPAIGNS } from '../../../functions/domain/campaigns/collections.js';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { getDraftTitle } from '../../../functions/domain/drafts/draftTitle.js';
import IconButton from '../../design/IconButton.js';
import SectionLabel from '../../design/SectionLabel.js';
import SelectField from '../../design/SelectField.js';
import { useCampaignNavigation } from '../../hooks/campaigns/useCampaignNavigation.js';
import { useDraftNavigation } from '../../hooks/drafts/useDraftNavigation.js';
import { useRecords } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const text = strings.calendar.editor;

function RecordLinkField({ control, name, collection, label, openLabel, getTitle, onOpen }) {
  const { value, onChange } = useController({ control, name }).field;
  const scope = useWatch({ control, name: 'scope' });
  const records = useRecords(collection).filter(
    (record) => record.scope === scope || record.id === value,
  );
  const linkedRecord = records.find((record) => record.id === value);
  const options = orderBy(records, ['updated_at'], ['desc']).map((record) => ({
    value: record.id,
    label: getTitle(record) || strings.drafts.untitled,
  }));
  return (
    <SelectField
      label={label}
      options={[{ value: null, label: text.noLink }, ...options]}
      value={linkedRecord?.id ?? null}
      onChange={onChange}
      accessory={
        linkedRecord && (
          <IconButton
            icon="open-outline"
            color="primary"
            label={openLabel}
            onPress={() => onOpen(linkedRecord)}
          />
        )
      }
    />
  );
}

export default function LinkFields({ control }) {
  const { openDraft } = useDraftNavigation();
  const { openCampaign } = useCampaignNavigation();
  return (
    <>
      <SectionLabel>{text.links}</SectionLabel>
      <RecordLinkField
        control={control}
        name="draft_id"
        collection={DRAFTS}
        label={text.draft}
        openLabel={text.openDraft}
        getTitle={getDraftTitle}
        onOpen={openDraft}
      />
      <RecordLinkField
        control={control}
        name="campaign_id"
        collection={CAMPAIGNS}
        label={text.campaign}
        openLabel={text.openCampaign}
        getTitle={getCampaignTitle}
        onOpen={openCampaign}
      />
    </>
  );
}
