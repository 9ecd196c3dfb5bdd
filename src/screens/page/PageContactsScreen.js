import PageListFrame from '../../components/page/PageListFrame.js';

export default function PageContactsScreen() {
  return <PageListFrame field="contacts" />;
}
