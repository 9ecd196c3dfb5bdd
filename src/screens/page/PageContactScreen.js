import { useState } from 'react';
import {
  CONTACT_TYPES,
  MAX_CONTACT_LENGTH,
  parseContactMethod,
} from '../../../functions/domain/page/contactMethods.js';
import { resolveContactType } from '../../../functions/domain/page/editor/contactType.js';
import { isBlank } from '../../../functions/domain/text.js';
import PageItemFrame from '../../components/page/PageItemFrame.js';
import { CONTACT_ICONS } from '../../components/page/describeItem.js';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import FieldFrame from '../../design/FieldFrame.js';
import TextField from '../../design/TextField.js';
import { usePageItemEditor } from '../../hooks/page/usePageItemEditor.js';
import { useProfile } from '../../hooks/useProfile.js';
import { strings } from '../../i18n/strings.js';

const texts = strings.page.contacts;
const INPUT_MODES = { email: 'email', phone: 'tel', whatsapp: 'tel', website: 'url' };

function describeInput({ type, value }, country) {
  if (isBlank(value)) return texts.hint;
  const method = parseContactMethod(value, { type, country });
  if (method) return texts.shownAs(method.label);
  return type ? texts.invalid(texts.types[type]) : texts.chooseType;
}

/** The type follows what is typed until the user chooses one. */
export default function PageContactScreen({ route }) {
  const { country } = useProfile();
  const editor = usePageItemEditor('contacts', route.params.itemId);
  const { item, updateItem } = editor;
  const [previousType] = useState(item.type);
  const [chosenType, setChosenType] = useState(null);

  function changeValue(value) {
    updateItem({ value, type: chosenType ?? resolveContactType(value, { previousType, country }) });
  }

  function chooseType(type) {
    setChosenType(type);
    updateItem({ type });
  }

  return (
    <PageItemFrame editor={editor}>
      <TextField
        label={texts.label}
        placeholder={texts.placeholder}
        hint={describeInput(item, country)}
        value={item.value}
        maxLength={MAX_CONTACT_LENGTH}
        inputMode={INPUT_MODES[chosenType] ?? 'text'}
        autoCapitalize={item.type === 'address' ? 'words' : 'none'}
        autoCorrect={false}
        onChangeText={changeValue}
      />
      <FieldFrame label={texts.type}>
        <ChipGroup>
          {CONTACT_TYPES.map((type) => (
            <Chip
              key={type}
              role="radio"
              icon={CONTACT_ICONS[type]}
              label={texts.types[type]}
              isSelected={type === item.type}
              onPress={() => chooseType(type)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
    </PageItemFrame>
  );
}
