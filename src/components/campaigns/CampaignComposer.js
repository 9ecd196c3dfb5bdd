import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { SENDER_SETTINGS } from '../../../functions/domain/campaigns/collections.js';
import { findSendBlockers } from '../../../functions/domain/campaigns/findSendBlockers.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import Screen from '../../design/Screen.js';
import { useCampaignMessage } from '../../hooks/campaigns/useCampaignMessage.js';
import { useActionGuard } from '../../hooks/useActionGuard.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useSingleton } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';
import GuardedButton from '../common/GuardedButton.js';
import SyncIndicator from '../common/SyncIndicator.js';
import CheckLine from '../reach/CheckLine.js';
import AudienceFields from './AudienceFields.js';
import CampaignMenu from './CampaignMenu.js';
import EmailFooterFields from './EmailFooterFields.js';
import MessageFields from './MessageFields.js';
import SendConfirmationSheet from './SendConfirmationSheet.js';
import TestPhoneSheet from './TestPhoneSheet.js';

const text = strings.campaigns;

/** Takes the result of useCampaignEditor as its props. */
export default function CampaignComposer({ campaign, isStored, storeCampaign, updateCampaign }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [{ test_phone: testPhone }] = useSingleton(SENDER_SETTINGS);
  const { blockReason, guardAction } = useActionGuard({ kind: 'send' });
  const { message, audience } = useCampaignMessage(campaign);
  const [blocker] = findSendBlockers({ ...audience, message, profile: useProfile() });
  const [review, setReview] = useState(null);
  const [sentTest, setSentTest] = useState(null);
  const [isPhoneSheetOpen, setIsPhoneSheetOpen] = useState(false);
  const isSms = campaign.channel === 'sms';
  const openPhoneSheet = () => setIsPhoneSheetOpen(true);

  function callWithCampaign(functionName) {
    storeCampaign();
    return workspace.callFunction(functionName, { campaign_id: campaign.id });
  }

  function openPreview() {
    storeCampaign();
    navigation.navigate('CampaignPreview', { campaignId: campaign.id });
  }

  const reviewAction = useAsyncAction(async () => {
    setReview(await callWithCampaign('reviewCampaign'));
  });
  const testAction = useAsyncAction(async () => {
    const { address } = await callWithCampaign('sendTestMessage');
    setSentTest({ address, message });
  });

  const testButton = (
    <Button
      grow
      variant="secondary"
      label={text.test.action}
      isLoading={testAction.isRunning}
      isDisabled={Boolean(blockReason) || (message.body === '' && !workspace.isSandbox)}
      onPress={() =>
        guardAction(isSms && testPhone === null ? openPhoneSheet : testAction.runAction)
      }
    />
  );
  const footer = (
    <>
      {isEqual(sentTest?.message, message) && (
        <CheckLine
          aria-live="polite"
          variant="label"
          numberOfLines={1}
          text={text.test.sent(sentTest.address)}
        />
      )}
      <GuardedButton
        kind="send"
        icon="paper-plane"
        label={text.composer.send}
        isLoading={reviewAction.isRunning}
        disabledReason={blocker && !workspace.isSandbox ? text.describeBlocker(blocker) : null}
        sibling={testButton}
        onPress={reviewAction.runAction}
      />
    </>
  );
  const phoneItem = isSms &&
    testPhone && { icon: 'call-outline', title: text.test.changePhone, onPress: openPhoneSheet };
  const headerControls = isStored && (
    <>
      <SyncIndicator />
      <CampaignMenu campaign={campaign} items={[phoneItem]} />
    </>
  );

  return (
    <Screen title={text.titles[campaign.channel]} trailing={headerControls} footer={footer}>
      {campaign.hold_reason && <Banner message={text.holdReasons[campaign.hold_reason]} />}
      <AudienceFields campaign={campaign} audience={audience} onChange={updateCampaign} />
      <MessageFields
        campaign={campaign}
        message={message}
        longestNames={audience.longestNames}
        onChange={updateCampaign}
        onPreview={openPreview}
      />
      {!isSms && <EmailFooterFields message={message} />}
      {review && (
        <SendConfirmationSheet
          campaign={campaign}
          listName={audience.list?.name ?? text.item.noList}
          review={review}
          onStale={reviewAction.runAction}
          onClose={() => setReview(null)}
        />
      )}
      {isPhoneSheetOpen && (
        <TestPhoneSheet
          onConfirmed={testAction.runAction}
          onClose={() => setIsPhoneSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
