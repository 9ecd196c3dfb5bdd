import { without } from 'es-toolkit/array';
import Banner from '../../design/Banner.js';
import { usePageEditor } from '../../hooks/page/usePageEditor.js';
import { strings } from '../../i18n/strings.js';

export default function HiddenSectionBanner({ section }) {
  const { page, savePage } = usePageEditor();
  if (!page.hidden_sections.includes(section)) return null;
  return (
    <Banner
      icon="eye-off-outline"
      message={strings.page.hiddenSection}
      actionLabel={strings.page.showSection}
      onAction={() => savePage({ hidden_sections: without(page.hidden_sections, section) })}
    />
  );
}
