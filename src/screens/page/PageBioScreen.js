import BioFields from '../../components/page/BioFields.js';
import PageEditorFrame from '../../components/page/PageEditorFrame.js';
import { strings } from '../../i18n/strings.js';

export default function PageBioScreen() {
  return (
    <PageEditorFrame title={strings.page.groups.bio} section="bio">
      <BioFields />
    </PageEditorFrame>
  );
}
