import Banner from '../../design/Banner.js';
import { useCollectionStore } from '../../hooks/useRecords.js';
import { describeError } from '../../i18n/describeError.js';
import { strings } from '../../i18n/strings.js';
import { PAID_REQUESTS } from '../../stores/deviceCollections.js';
import HeldTextCard from '../assistant/HeldTextCard.js';
import PaidRequestError from '../common/PaidRequestError.js';

const { adapt, channels } = strings.drafts;

/** What an `adapt` call left for the user: its error, its failed channels and its held variants. */
export default function AdaptOutcome({ paidRequest, editor }) {
  const requests = useCollectionStore(PAID_REQUESTS);
  const { request, result } = paidRequest;
  if (result === null) return <PaidRequestError paidRequest={paidRequest} />;

  function dismissChannel(channel) {
    const isOtherChannel = (outcome) => outcome.channel !== channel;
    const variants = result.variants.filter(isOtherChannel);
    const failures = result.failures.filter(isOtherChannel);
    if (variants.length + failures.length === 0) paidRequest.dismissRequest();
    else requests.updateRecord(request.id, { result: { variants, failures } });
  }

  function acceptVariant({ channel, text }) {
    editor.replaceVariantText(channel, text, request.context.body_hash);
    dismissChannel(channel);
  }

  return (
    <>
      {result.failures.map(({ channel, code }) => (
        <Banner
          key={channel}
          tone="error"
          message={adapt.channelFailed(channels[channel], describeError({ code }))}
          actionLabel={strings.common.dismiss}
          onAction={() => dismissChannel(channel)}
        />
      ))}
      {result.variants.map((variant) => (
        <HeldTextCard
          key={variant.channel}
          heading={strings.assistant.held.channelHeading(channels[variant.channel])}
          text={variant.text}
          onUse={() => acceptVariant(variant)}
          onDismiss={() => dismissChannel(variant.channel)}
        />
      ))}
    </>
  );
}
