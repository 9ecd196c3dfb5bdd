import PageActionScreen from '../../screens/page/PageActionScreen.js';
import PageActionsScreen from '../../screens/page/PageActionsScreen.js';
import PageAddressScreen from '../../screens/page/PageAddressScreen.js';
import PageBioScreen from '../../screens/page/PageBioScreen.js';
import PageConflictsScreen from '../../screens/page/PageConflictsScreen.js';
import PageContactScreen from '../../screens/page/PageContactScreen.js';
import PageContactsScreen from '../../screens/page/PageContactsScreen.js';
import PageDisclaimerScreen from '../../screens/page/PageDisclaimerScreen.js';
import PageFormsScreen from '../../screens/page/PageFormsScreen.js';
import PageLayoutScreen from '../../screens/page/PageLayoutScreen.js';
import PagePositionScreen from '../../screens/page/PagePositionScreen.js';
import PagePositionsScreen from '../../screens/page/PagePositionsScreen.js';
import PagePreviewScreen from '../../screens/page/PagePreviewScreen.js';
import PagePrioritiesScreen from '../../screens/page/PagePrioritiesScreen.js';
import PagePublishedScreen from '../../screens/page/PagePublishedScreen.js';
import PageQrCodeScreen from '../../screens/page/PageQrCodeScreen.js';
import PageReviewScreen from '../../screens/page/PageReviewScreen.js';
import PageScreen from '../../screens/page/PageScreen.js';
import PageSetupScreen from '../../screens/page/PageSetupScreen.js';
import PageVersionScreen from '../../screens/page/PageVersionScreen.js';
import PageVersionsScreen from '../../screens/page/PageVersionsScreen.js';

export const tabs = { Page: PageScreen };
export const routes = {
  PageAction: PageActionScreen,
  PageActions: PageActionsScreen,
  PageAddress: PageAddressScreen,
  PageBio: PageBioScreen,
  PageConflicts: PageConflictsScreen,
  PageContact: PageContactScreen,
  PageContacts: PageContactsScreen,
  PageDisclaimer: PageDisclaimerScreen,
  PageForms: PageFormsScreen,
  PageLayout: PageLayoutScreen,
  PagePosition: PagePositionScreen,
  PagePositions: PagePositionsScreen,
  PagePreview: PagePreviewScreen,
  PagePriorities: PagePrioritiesScreen,
  PagePublished: PagePublishedScreen,
  PageQrCode: PageQrCodeScreen,
  PageReview: PageReviewScreen,
  PageSetup: PageSetupScreen,
  PageVersion: PageVersionScreen,
  PageVersions: PageVersionsScreen,
};
