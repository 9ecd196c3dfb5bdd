import CampaignDeliveriesScreen from '../../screens/campaigns/CampaignDeliveriesScreen.js';
import CampaignPreviewScreen from '../../screens/campaigns/CampaignPreviewScreen.js';
import CampaignScreen from '../../screens/campaigns/CampaignScreen.js';
import AddListMembersScreen from '../../screens/contacts/AddListMembersScreen.js';
import ContactEditorScreen from '../../screens/contacts/ContactEditorScreen.js';
import ContactImportScreen from '../../screens/contacts/ContactImportScreen.js';
import ContactListScreen from '../../screens/contacts/ContactListScreen.js';
import ReachScreen from '../../screens/reach/ReachScreen.js';

export const tabs = { Reach: ReachScreen };
export const routes = {
  AddListMembers: AddListMembersScreen,
  CampaignComposer: CampaignScreen,
  CampaignDeliveries: CampaignDeliveriesScreen,
  CampaignPreview: CampaignPreviewScreen,
  CampaignReport: CampaignScreen,
  ContactEditor: ContactEditorScreen,
  ContactImport: ContactImportScreen,
  ContactList: ContactListScreen,
};
