import { useNavigation } from '@react-navigation/native';
import { findPublishBlockers } from '../../../functions/domain/drafts/variants.js';
import { useServices } from '../../contexts/ServicesContext.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import Screen from '../../design/Screen.js';
import { formatInstant } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';
import GuardedButton from '../common/GuardedButton.js';
import UseAsSampleCard from '../voice/UseAsSampleCard.js';
import FooterOptions from './FooterOptions.js';
import PostCards from './PostCards.js';
import RemainingMarks from './RemainingMarks.js';
import ReuseActions from './ReuseActions.js';
import FinishedDocument from './longForm/FinishedDocument.js';

const { channels, publish } = strings.drafts;

export default function PublishStep({ draft, updateDraft, selectStep, screenProps }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const [blocker] = findPublishBlockers(draft);
  const isPublished = draft.published_at !== null;
  const FinishedText = draft.kind === 'post' ? PostCards : FinishedDocument;

  const footer = isPublished ? (
    <Button label={strings.common.done} onPress={navigation.goBack} />
  ) : (
    <GuardedButton
      kind="publish"
      icon="checkmark"
      label={publish.markPublished}
      disabledReason={blocker && publish.blockers[blocker.type](channels[blocker.channel])}
      onPress={() => updateDraft({ status: 'published', published_at: clock.now().toISOString() })}
    />
  );
  return (
    <Screen {...screenProps} footer={footer} scrollKey={String(isPublished)}>
      {isPublished && (
        <>
          <Banner
            tone="primary"
            icon="checkmark-circle"
            message={publish.publishedOn(formatInstant(draft.published_at, 'long'))}
            actionLabel={strings.common.undo}
            onAction={() => updateDraft({ status: 'draft', published_at: null })}
          />
          <UseAsSampleCard draft={draft} />
        </>
      )}
      <RemainingMarks draft={draft} updateDraft={updateDraft} />
      <FinishedText draft={draft} selectStep={selectStep} />
      <FooterOptions draft={draft} updateDraft={updateDraft} />
      <ReuseActions draft={draft} />
    </Screen>
  );
}
