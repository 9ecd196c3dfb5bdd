import { useState } from 'react';
import {
  buildDisclaimerTemplate,
  isDisclaimerIncomplete,
} from '../../../functions/domain/page/disclaimer.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import TextField from '../../design/TextField.js';
import { useImprintAddress } from '../../hooks/page/useImprintAddress.js';
import { usePageEditor } from '../../hooks/page/usePageEditor.js';
import { useProfile } from '../../hooks/useProfile.js';
import { strings } from '../../i18n/strings.js';
import ImprintAddressField from './ImprintAddressField.js';

const texts = strings.page.disclaimer;

/** An empty stored disclaimer follows the profile, so the template is stored only once edited. */
export default function DisclaimerField() {
  const profile = useProfile();
  const { page, savePage, savePageWithUndo, getTextProps } = usePageEditor();
  const [isEdited, setIsEdited] = useState(false);
  const template = buildDisclaimerTemplate({ profile, page });
  const value = isEdited ? page.disclaimer : page.disclaimer || template;
  const imprint = useImprintAddress();
  const isStandard = value === template || imprint.isEditable;

  function changeText(disclaimer) {
    setIsEdited(true);
    savePage({ disclaimer });
  }

  function resetText() {
    setIsEdited(false);
    savePageWithUndo({ disclaimer: '' }, texts.wasReset);
  }

  return (
    <>
      {imprint.isEditable && <ImprintAddressField {...imprint} />}
      <TextField
        {...getTextProps('disclaimer')}
        multiline
        label={texts.label}
        hint={texts.hint}
        error={isDisclaimerIncomplete({ profile, page }) && texts.incomplete}
        placeholder={template}
        value={value}
        onChangeText={changeText}
      />
      <Banner tone="neutral" message={texts.advice} />
      {!isStandard && <Button variant="text" label={texts.reset} onPress={resetText} />}
    </>
  );
}
