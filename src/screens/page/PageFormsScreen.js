import { getSnapshotMode } from '../../../functions/domain/page/visibleContent.js';
import { parseWebUrl } from '../../../functions/domain/page/webUrl.js';
import { isBlank } from '../../../functions/domain/text.js';
import PageEditorFrame from '../../components/page/PageEditorFrame.js';
import Banner from '../../design/Banner.js';
import ListGroup from '../../design/ListGroup.js';
import TextField from '../../design/TextField.js';
import ToggleItem from '../../design/ToggleItem.js';
import { usePageEditor } from '../../hooks/page/usePageEditor.js';
import { useNow } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { strings } from '../../i18n/strings.js';

const { fields, forms, groups } = strings.page;
const FORM_TOGGLES = [
  { name: 'is_sign_up_enabled', icon: 'person-add-outline', subtitle: forms.signUpHint },
  { name: 'is_message_enabled', icon: 'mail-outline', subtitle: forms.messageHint },
];

export default function PageFormsScreen() {
  const { page, savePage, getTextProps } = usePageEditor();
  const { isAskingForVotes } = getSnapshotMode({ profile: useProfile(), page }, useNow());
  const isUrlInvalid = !isBlank(page.donation_url) && parseWebUrl(page.donation_url) === null;

  return (
    <PageEditorFrame title={groups.forms}>
      <ListGroup>
        {FORM_TOGGLES.map(({ name, ...itemProps }) => (
          <ToggleItem
            key={name}
            title={fields[name]}
            value={page[name]}
            onChange={(isEnabled) => savePage({ [name]: isEnabled })}
            {...itemProps}
          />
        ))}
      </ListGroup>
      <TextField
        label={fields.donation_url}
        placeholder={forms.donationPlaceholder}
        hint={forms.donationHint}
        error={isUrlInvalid && forms.donationInvalid}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...getTextProps('donation_url')}
      />
      {!isAskingForVotes && <Banner tone="neutral" message={forms.donationHidden} />}
    </PageEditorFrame>
  );
}
