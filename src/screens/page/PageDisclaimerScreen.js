import DisclaimerField from '../../components/page/DisclaimerField.js';
import PageEditorFrame from '../../components/page/PageEditorFrame.js';
import { strings } from '../../i18n/strings.js';

export default function PageDisclaimerScreen() {
  return (
    <PageEditorFrame title={strings.page.groups.disclaimer}>
      <DisclaimerField />
    </PageEditorFrame>
  );
}
