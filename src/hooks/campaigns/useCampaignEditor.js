import { pickBy } from 'es-toolkit/object';
import { useState } from 'react';
import {
  CAMPAIGNS,
  MAX_CAMPAIGN_BODY_LENGTH,
  MAX_SUBJECT_LENGTH,
} from '../../../functions/domain/campaigns/collections.js';
import { pickOwnerFields } from '../../../functions/domain/records/defineCollection.js';
import { truncateText } from '../../../functions/domain/text.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useCollectionStore, useRecord } from '../useRecords.js';
import { useScope } from '../useScope.js';

/** Edits campaign `campaignId`, or a new one with `values`, which is stored only once it is used. */
export function useCampaignEditor({ campaignId, values = {} }) {
  const { createId } = useServices();
  const { scope } = useScope();
  const store = useCollectionStore(CAMPAIGNS);
  const [newCampaign] = useState(() => ({
    ...CAMPAIGNS.defaults,
    scope,
    ...pickBy(values, Boolean),
    subject: truncateText(values.subject ?? '', MAX_SUBJECT_LENGTH),
    body: truncateText(values.body ?? '', MAX_CAMPAIGN_BODY_LENGTH),
    id: campaignId ?? createId(),
  }));
  const { id } = newCampaign;
  const storedCampaign = useRecord(CAMPAIGNS, id);

  function storeCampaign() {
    if (store.getRecord(id) === null)
      store.createRecord({ ...pickOwnerFields(CAMPAIGNS, newCampaign), id });
  }

  function updateCampaign(changes) {
    storeCampaign();
    store.updateRecord(id, changes);
  }
  return {
    campaign: storedCampaign ?? newCampaign,
    isStored: storedCampaign !== null,
    storeCampaign,
    updateCampaign,
  };
}
