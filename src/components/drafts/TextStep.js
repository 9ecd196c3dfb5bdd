import { MAX_BODY_LENGTH } from '../../../functions/domain/drafts/collections.js';
import { isBlank } from '../../../functions/domain/text.js';
import AppText from '../../design/AppText.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import Divider from '../../design/Divider.js';
import Screen from '../../design/Screen.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import TextArea from '../../design/TextArea.js';
import { usePaidRequest } from '../../hooks/usePaidRequest.js';
import { strings } from '../../i18n/strings.js';
import DisabledReason from '../common/DisabledReason.js';
import PaidRequestError from '../common/PaidRequestError.js';
import HeldTextCard from './HeldTextCard.js';

const { text, suggestion } = strings.drafts;

export default function TextStep({ draft, updateDraft, selectStep, screenProps }) {
  const paidRequest = usePaidRequest(`draft/${draft.id}`);
  const showSnackbar = useSnackbar();
  const isEmpty = isBlank(draft.body);

  function acceptHeldText() {
    const { body, model_body } = draft;
    updateDraft({ body: paidRequest.result.text, model_body: paidRequest.result.text });
    paidRequest.dismissRequest();
    showSnackbar({
      message: suggestion.replaced,
      actionLabel: strings.common.undo,
      onAction: () => updateDraft({ body, model_body }),
    });
  }

  const footer = (
    <>
      <DisabledReason reason={isEmpty && !paidRequest.isRunning && text.textRequired} />
      <Button label={text.adapt} isDisabled={isEmpty} onPress={() => selectStep('adapt')} />
    </>
  );
  return (
    <Screen {...screenProps} footer={footer}>
      {paidRequest.isRunning && <Banner tone="primary" icon="sparkles" message={text.writing} />}
      <PaidRequestError paidRequest={paidRequest} />
      <Card>
        <TextArea
          variant="editor"
          minLines={7}
          label={text.label}
          placeholder={text.placeholder}
          maxLength={MAX_BODY_LENGTH}
          value={draft.body}
          onChangeText={(body) => updateDraft({ body })}
        />
        <Divider />
        <AppText variant="caption" color="textSecondary">
          {text.characterCount(draft.body.length)}
        </AppText>
      </Card>
      {paidRequest.result && (
        <HeldTextCard
          heading={suggestion.heading}
          text={paidRequest.result.text}
          onUse={acceptHeldText}
          onDismiss={paidRequest.dismissRequest}
        />
      )}
    </Screen>
  );
}
