import { pickBy } from 'es-toolkit/object';
import { useState } from 'react';
import {
  CAMPAIGNS,
  MAX_CAMPAIGN_BODY_LENGTH,
  MAX_SUBJECT_LENGTH,
} from '../../../functions/domain/campaigns/collections.js';
import { findDefaultListId } from '../../../functions/domain/campaigns/findDefaultListId.js';
import {
  getCampaignLocale,
  getSupporterStrings,
} from '../../../functions/domain/campaigns/supporterStrings.js';
import { CONTACT_LISTS } from '../../../functions/domain/contacts/collections.js';
import { pickOwnerFields } from '../../../functions/domain/records/defineCollection.js';
import { truncateText } from '../../../functions/domain/text.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useProfile } from '../useProfile.js';
import { useCollectionStore, useRecord, useRecords } from '../useRecords.js';
import { useScope } from '../useScope.js';

/** Edits campaign `campaignId`, or a new one with `values`, which is stored only once it is used. */
export function useCampaignEditor({ campaignId, values = {} }) {
  const { createId } = useServices();
  const { scope: currentScope } = useScope();
  const { nameFallback } = getSupporterStrings(getCampaignLocale(useProfile()));
  const store = useCollectionStore(CAMPAIGNS);
  const campaigns = useRecords(CAMPAIGNS);
  const lists = useRecords(CONTACT_LISTS);
  const [id] = useState(() => campaignId ?? createId());
  const scope = values.scope ?? currentScope;
  const newCampaign = {
    ...CAMPAIGNS.defaults,
    name_fallback: nameFallback,
    list_id: findDefaultListId({ lists, campaigns, scope }),
    ...pickBy(values, Boolean),
    subject: truncateText(values.subject ?? '', MAX_SUBJECT_LENGTH),
    body: truncateText(values.body ?? '', MAX_CAMPAIGN_BODY_LENGTH),
    scope,
    id,
  };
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
