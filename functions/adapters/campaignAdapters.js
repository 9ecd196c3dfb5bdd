export function createCampaignAdapters() {
  return {};
}
