import { orderBy } from 'es-toolkit/array';

/** Returns the id of the only list, or else of the list last written to in `scope`, or null. */
export function findDefaultListId({ lists, campaigns, scope }) {
  if (lists.length === 1) return lists[0].id;
  const latestCampaign = orderBy(campaigns, ['created_at'], ['desc']).find(
    (campaign) => campaign.scope === scope && lists.some(({ id }) => id === campaign.list_id),
  );
  return latestCampaign?.list_id ?? null;
}
