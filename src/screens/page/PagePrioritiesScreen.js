import PageEditorFrame from '../../components/page/PageEditorFrame.js';
import PrioritiesField from '../../components/page/PrioritiesField.js';
import { strings } from '../../i18n/strings.js';

export default function PagePrioritiesScreen() {
  return (
    <PageEditorFrame title={strings.page.groups.priorities} section="priorities">
      <PrioritiesField />
    </PageEditorFrame>
  );
}
