import { appendFooter, getFooter } from '../../../functions/domain/drafts/footer.js';
import { hashBody } from '../../../functions/domain/drafts/variants.js';
import AppText from '../../design/AppText.js';
import { strings } from '../../i18n/strings.js';
import PublishCard from './PublishCard.js';

/** A post's finished text for each channel. */
export default function PostCards({ draft, selectStep }) {
  if (draft.variants.length === 0)
    return <PublishCard text={appendFooter(draft.body, getFooter(draft))} />;
  const bodyHash = hashBody(draft.body);
  return (
    <>
      {draft.published_at === null && (
        <AppText color="textSecondary">{strings.drafts.publish.subtitle}</AppText>
      )}
      {draft.variants.map(({ channel, text, body_hash }) => (
        <PublishCard
          key={channel}
          channel={channel}
          text={text.trim() && appendFooter(text, getFooter(draft, channel))}
          isStale={body_hash !== bodyHash}
          onEdit={() => selectStep('adapt')}
        />
      ))}
    </>
  );
}
