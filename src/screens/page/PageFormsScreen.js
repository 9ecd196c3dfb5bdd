import { useState } from 'react';
import { parseWebUrl } from '../../../functions/domain/page/webUrl.js';
import { isBlank } from '../../../functions/domain/text.js';
import PageEditorFrame from '../../components/page/PageEditorFrame.js';
import Banner from '../../design/Banner.js';
import ListGroup from '../../design/ListGroup.js';
import TextField from '../../design/TextField.js';
import ToggleItem from '../../design/ToggleItem.js';
import { usePageEditor } from '../../hooks/page/usePageEditor.js';
import { usePageMode } from '../../hooks/page/usePageMode.js';
import { strings } from '../../i18n/strings.js';

const { fields, forms, groups } = strings.page;
const FORM_TOGGLES = [
  { name: 'is_sign_up_enabled', icon: 'person-add-outline', subtitle: forms.signUpHint },
  { name: 'is_message_enabled', icon: 'mail-outline', subtitle: forms.messageHint },
];

export default function PageFormsScreen() {
  const { page, savePage, getTextProps } = usePageEditor();
  const { isAskingForVotes } = usePageMode();
  // A link that is left from a campaign stays editable until the screen closes.
  const [hadDonationUrl] = useState(!isBlank(page.donation_url));
  const isUrlInvalid = !isBlank(page.donation_url) && parseWebUrl(page.donation_url) === null;

  return (
    <PageEditorFrame title={isAskingForVotes ? groups.forms : forms.title}>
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
      {(isAskingForVotes || hadDonationUrl) && (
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
      )}
      {!isAskingForVotes && hadDonationUrl && (
        <Banner tone="neutral" message={forms.donationHidden} />
      )}
    </PageEditorFrame>
  );
}
