import { useState } from 'react';
import {
  findSlugProblem,
  MAX_SLUG_LENGTH,
  MIN_SLUG_LENGTH,
} from '../../../functions/domain/page/slug.js';
import { normalizeSlug } from '../../../functions/domain/page/suggestSlug.js';
import { formatWebUrl } from '../../../functions/domain/page/webUrl.js';
import GuardedButton from '../../components/common/GuardedButton.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import AppText from '../../design/AppText.js';
import Banner from '../../design/Banner.js';
import Card from '../../design/Card.js';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import Screen from '../../design/Screen.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import TextField from '../../design/TextField.js';
import { usePageAddress, useSlugAvailability } from '../../hooks/page/usePageAddress.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDebouncedValue } from '../../hooks/voice/useDebouncedValue.js';
import { strings } from '../../i18n/strings.js';

const CHECK_DELAY_MS = 400;
const texts = strings.page.address;

/** Returns the field's `hint` or `error` for `slug` and, when it is taken, a free `suggestion`. */
function useSlugFeedback(slug, isCurrent) {
  const isValid = findSlugProblem(slug) === null;
  const isSettled = useDebouncedValue(slug, CHECK_DELAY_MS) === slug;
  const isEnabled = isValid && isSettled && !isCurrent;
  const { result, isLoading } = useSlugAvailability(slug, { isEnabled });

  if (!isValid) return { error: texts.length(MIN_SLUG_LENGTH, MAX_SLUG_LENGTH) };
  if (isCurrent) return { hint: texts.current };
  if (isLoading || !isSettled) return { hint: texts.checking };
  // Without a result the slug can still be submitted, since changePageSlug checks it again.
  if (result === null) return {};
  if (result.is_available) return { hint: texts.available };
  return { error: texts.taken, suggestion: result.suggestion };
}

export default function PageAddressScreen({ navigation }) {
  const workspace = useWorkspace();
  const showSnackbar = useSnackbar();
  const address = usePageAddress();
  const [input, setInput] = useState(address.slug);
  const slug = normalizeSlug(input);
  const { hint, error, suggestion } = useSlugFeedback(
    slug,
    address.isClaimed && slug === address.slug,
  );

  async function saveSlug() {
    await workspace.callFunction('changePageSlug', { slug });
    showSnackbar({ message: texts.saved });
    if (navigation.isFocused()) navigation.goBack();
  }

  const saving = useAsyncAction(saveSlug, { isErrorInline: true });
  const footer = (
    <>
      {saving.errorMessage && <Banner tone="error" message={saving.errorMessage} />}
      <GuardedButton
        kind="server"
        label={texts.save}
        disabledReason={error && texts.unusable}
        isLoading={saving.isRunning}
        onPress={saving.runAction}
      />
    </>
  );

  return (
    <Screen title={texts.title} footer={footer}>
      <Card>
        <AppText selectable variant="heading" color="primary" align="center">
          {formatWebUrl(address.buildUrl(slug))}
        </AppText>
      </Card>
      <TextField
        label={texts.label}
        hint={hint}
        error={error}
        value={input}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setInput}
      />
      {suggestion && (
        <ChipGroup>
          <Chip
            isSuggestion
            label={texts.useSuggestion(suggestion)}
            onPress={() => setInput(suggestion)}
          />
        </ChipGroup>
      )}
      <Banner tone="neutral" message={texts.redirectNotice} />
    </Screen>
  );
}
