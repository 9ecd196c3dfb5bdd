import { useForm } from 'react-hook-form';
import { MAX_ALIAS_LENGTH } from '../../../functions/domain/news/limits.js';
import {
  listDisplayNameForms,
  listProfileNames,
} from '../../../functions/domain/news/profileNames.js';
import { normalizePhrase } from '../../../functions/domain/news/words.js';
import { PROFILE } from '../../../functions/domain/profile/collections.js';
import BottomSheet from '../../design/BottomSheet.js';
import Button from '../../design/Button.js';
import FormTextField from '../../design/FormTextField.js';
import IconButton from '../../design/IconButton.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useProfile, useProfileUpdater } from '../../hooks/useProfile.js';
import { strings } from '../../i18n/strings.js';

const MIN_ALIAS_LENGTH = 3;
const MAX_ALIAS_COUNT = PROFILE.fields.name_aliases.maxSize;
const text = strings.news.mentions;

function findAliasProblem(alias, profile) {
  const phrase = normalizePhrase(alias);
  if (phrase.trim().length < MIN_ALIAS_LENGTH) return text.aliasInvalid;
  if (listProfileNames(profile).map(normalizePhrase).includes(phrase)) return text.aliasDuplicate;
  return profile.name_aliases.length >= MAX_ALIAS_COUNT ? text.aliasLimit(MAX_ALIAS_COUNT) : null;
}

export default function NameAliasSheet({ onClose }) {
  const profile = useProfile();
  const updateProfile = useProfileUpdater();
  const showSnackbar = useSnackbar();
  const { control, handleSubmit, reset, setError } = useForm({ defaultValues: { alias: '' } });
  const aliases = profile.name_aliases;

  const addAlias = handleSubmit(({ alias }) => {
    const message = findAliasProblem(alias, profile);
    if (message) return setError('alias', { message });
    updateProfile({ name_aliases: [...aliases, alias.trim()] });
    return reset();
  });

  function removeAlias(alias) {
    updateProfile({ name_aliases: aliases.filter((other) => other !== alias) });
    showSnackbar({
      message: text.aliasRemoved,
      actionLabel: strings.common.undo,
      onAction: () => updateProfile({ name_aliases: aliases }),
    });
  }

  return (
    <BottomSheet
      title={text.watching}
      onClose={onClose}
      footer={<Button label={text.addAlias} onPress={addAlias} />}
    >
      <ListGroup>
        {listDisplayNameForms(profile.display_name).map((name) => (
          <ListItem key={name} title={name} subtitle={text.profileName} />
        ))}
        {aliases.map((alias) => (
          <ListItem
            key={alias}
            title={alias}
            accessory={
              <IconButton
                icon="close"
                label={text.removeAlias(alias)}
                onPress={() => removeAlias(alias)}
              />
            }
          />
        ))}
      </ListGroup>
      <FormTextField
        control={control}
        name="alias"
        label={text.alias}
        hint={text.namesHint}
        maxLength={MAX_ALIAS_LENGTH}
        autoCapitalize="words"
        onSubmitEditing={addAlias}
      />
    </BottomSheet>
  );
}
