import { PAGE_LOCALES } from '../../../functions/domain/page/collections.js';
import { getPageLocale } from '../../../functions/domain/page/locale.js';
import { getPageScope } from '../../../functions/domain/page/publication.js';
import AppearanceFields from '../../components/page/AppearanceFields.js';
import PageEditorFrame from '../../components/page/PageEditorFrame.js';
import SectionOrderList from '../../components/page/SectionOrderList.js';
import SectionLabel from '../../design/SectionLabel.js';
import SelectField from '../../design/SelectField.js';
import { usePageEditor } from '../../hooks/page/usePageEditor.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useScope } from '../../hooks/useScope.js';
import { strings } from '../../i18n/strings.js';

const { fields, groups, layout } = strings.page;
const LOCALE_OPTIONS = PAGE_LOCALES.map((value) => ({ value, label: layout.locales[value] }));

export default function PageLayoutScreen() {
  const profile = useProfile();
  const { scopes } = useScope();
  const { page, savePage } = usePageEditor();
  return (
    <PageEditorFrame title={groups.layout}>
      <AppearanceFields />
      <SelectField
        label={fields.locale}
        hint={layout.localeHint}
        options={LOCALE_OPTIONS}
        value={getPageLocale({ profile, page })}
        onChange={(locale) => savePage({ locale })}
      />
      {scopes.length > 1 && (
        <SelectField
          label={fields.scope}
          hint={layout.scopeHint}
          options={scopes.map((value) => ({ value, ...layout.scopes[value] }))}
          value={getPageScope({ profile, page })}
          onChange={(scope) => savePage({ scope })}
        />
      )}
      <SectionLabel>{layout.sections}</SectionLabel>
      <SectionOrderList />
    </PageEditorFrame>
  );
}
