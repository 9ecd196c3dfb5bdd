import { MAX_DETAIL_LENGTHS } from '../../../../functions/domain/drafts/longForm.js';
import TextField from '../../../design/TextField.js';
import { strings } from '../../../i18n/strings.js';

/** Edits the text `details[name]`. `onChange` receives the changed entry. */
export default function DetailField({ name, details, onChange, minLines }) {
  return (
    <TextField
      {...strings.drafts.longForm.details[name]}
      {...(minLines && { multiline: true, minLines })}
      maxLength={MAX_DETAIL_LENGTHS[name]}
      value={details[name]}
      onChangeText={(value) => onChange({ [name]: value })}
    />
  );
}
