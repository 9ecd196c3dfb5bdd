import PageListFrame from '../../components/page/PageListFrame.js';
import SignInEmailSuggestion from '../../components/page/SignInEmailSuggestion.js';

export default function PageContactsScreen() {
  return <PageListFrame field="contacts" listFooter={<SignInEmailSuggestion />} />;
}
