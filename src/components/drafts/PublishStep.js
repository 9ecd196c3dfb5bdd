import { useNavigation } from '@react-navigation/native';
import { findPublishBlockers, hashBody } from '../../../functions/domain/drafts/variants.js';
import { useServices } from '../../contexts/ServicesContext.js';
import AppText from '../../design/AppText.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import Screen from '../../design/Screen.js';
import { formatInstant } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';
import GuardedButton from '../common/GuardedButton.js';
import PublishCard from './PublishCard.js';

const { channels, publish } = strings.drafts;

export default function PublishStep({ draft, updateDraft, selectStep, screenProps }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const [blocker] = findPublishBlockers(draft);
  const bodyHash = hashBody(draft.body);
  const isPublished = draft.published_at !== null;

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
      {isPublished ? (
        <Banner
          tone="primary"
          icon="checkmark-circle"
          message={publish.publishedOn(formatInstant(draft.published_at, 'long'))}
          actionLabel={strings.common.undo}
          onAction={() => updateDraft({ status: 'draft', published_at: null })}
        />
      ) : (
        <AppText color="textSecondary">{publish.subtitle}</AppText>
      )}
      {draft.variants.length === 0 && <PublishCard text={draft.body} />}
      {draft.variants.map(({ channel, text, body_hash }) => (
        <PublishCard
          key={channel}
          channel={channel}
          text={text}
          isStale={body_hash !== bodyHash}
          onEdit={() => selectStep('adapt')}
        />
      ))}
    </Screen>
  );
}
