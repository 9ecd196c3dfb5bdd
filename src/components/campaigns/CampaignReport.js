import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  getCountField,
  PROBLEM_STATUSES,
  RESENDABLE_STATUSES,
} from '../../../functions/domain/campaigns/deliveryStatus.js';
import { fillFirstName } from '../../../functions/domain/campaigns/personalize.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Card from '../../design/Card.js';
import ConfirmSheet from '../../design/ConfirmSheet.js';
import ListSection from '../../design/ListSection.js';
import Screen from '../../design/Screen.js';
import SectionLabel from '../../design/SectionLabel.js';
import { useSnackbar } from '../../design/SnackbarProvider.js';
import { useActionGuard } from '../../hooks/useActionGuard.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { strings } from '../../i18n/strings.js';
import ConnectionBanner from '../common/ConnectionBanner.js';
import GuardedButton from '../common/GuardedButton.js';
import CountItem from '../reach/CountItem.js';
import CampaignMenu from './CampaignMenu.js';
import CampaignStatusCard from './CampaignStatusCard.js';

const { report: text, confirmation, composer, titles } = strings.campaigns;

export default function CampaignReport({ campaign }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const showSnackbar = useSnackbar();
  const { guardAction } = useActionGuard({ kind: 'server' });
  const [resendStatus, setResendStatus] = useState(null);
  const campaignId = campaign.id;
  const isScheduled = campaign.status === 'scheduled';
  const getCount = (status) => campaign[getCountField(status)];
  const openDeliveries = (status) =>
    guardAction(() =>
      navigation.navigate('CampaignDeliveries', { campaignId, channel: campaign.channel, status }),
    );

  const stopAction = useAsyncAction(async () => {
    const { status } = await workspace.callFunction('stopCampaign', { campaign_id: campaignId });
    if (isScheduled && status === 'sending') showSnackbar({ message: text.alreadyStarted });
  });
  const resendAction = useAsyncAction(async () => {
    await workspace.callFunction('resendCampaign', {
      campaign_id: campaignId,
      run_number: campaign.run_number,
      delivery_status: resendStatus,
    });
    setResendStatus(null);
  });

  const stopButton = (
    <GuardedButton
      kind="server"
      variant={isScheduled ? 'secondary' : 'destructive'}
      label={isScheduled ? text.unschedule : text.stop}
      isLoading={stopAction.isRunning || campaign.is_stopped}
      onPress={stopAction.runAction}
    />
  );
  const resendButtons = RESENDABLE_STATUSES.filter(getCount).map((status, index) => (
    <GuardedButton
      key={status}
      kind="send"
      variant={index === 0 ? 'primary' : 'secondary'}
      label={text.resend[status](getCount(status))}
      onPress={() => setResendStatus(status)}
    />
  ));

  return (
    <Screen
      title={titles[campaign.channel]}
      trailing={<CampaignMenu campaign={campaign} />}
      footer={campaign.finished_at ? resendButtons.length > 0 && resendButtons : stopButton}
    >
      <ConnectionBanner />
      <CampaignStatusCard campaign={campaign} />
      <ListSection title={text.problemsHeading}>
        {PROBLEM_STATUSES.filter(getCount).map((status) => (
          <CountItem
            key={status}
            {...text.problems[status]}
            count={getCount(status)}
            onPress={() => openDeliveries(status)}
          />
        ))}
      </ListSection>
      <SectionLabel>{text.messageHeading}</SectionLabel>
      <Card>
        <AppText numberOfLines={8}>{fillFirstName(campaign.body, campaign.name_fallback)}</AppText>
        <Button
          isCompact
          variant="secondary"
          icon="eye-outline"
          label={composer.preview}
          onPress={() => navigation.navigate('CampaignPreview', { campaignId })}
        />
      </Card>
      {resendStatus && (
        <ConfirmSheet
          title={confirmation.title(getCount(resendStatus))}
          message={text.resendMessage}
          confirmLabel={confirmation.sendNow}
          isLoading={resendAction.isRunning}
          onConfirm={resendAction.runAction}
          onClose={() => setResendStatus(null)}
        />
      )}
    </Screen>
  );
}
