import { StyleSheet, View } from 'react-native';
import { CAMPAIGNS } from '../../../functions/domain/campaigns/collections.js';
import { createEmailRenderer } from '../../../functions/domain/campaigns/renderEmail.js';
import { renderSms } from '../../../functions/domain/campaigns/renderSms.js';
import { useServices } from '../../contexts/ServicesContext.js';
import AppText from '../../design/AppText.js';
import Card from '../../design/Card.js';
import Screen from '../../design/Screen.js';
import { RADII, SPACING } from '../../design/tokens.js';
import { useCampaignMessage } from '../../hooks/campaigns/useCampaignMessage.js';
import { useRecord } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const { preview: text, composer } = strings.campaigns;

/** Shows the message that the first recipient gets, from the renderer that the server uses. */
export default function CampaignPreviewScreen({ route }) {
  const { HtmlView } = useServices();
  const { message, audience } = useCampaignMessage(
    useRecord(CAMPAIGNS, route.params.campaignId) ?? CAMPAIGNS.defaults,
  );
  const name = audience.recipients[0]?.name ?? '';
  const addressLine = (
    <AppText variant="caption" color="textSecondary" numberOfLines={2}>
      {text.addressLine(message.sender_name, name)}
    </AppText>
  );

  if (message.channel === 'sms') {
    return (
      <Screen title={composer.preview}>
        {addressLine}
        <Card style={styles.bubble}>
          <AppText>{renderSms(message, name)}</AppText>
        </Card>
      </Screen>
    );
  }
  const email = createEmailRenderer(message)({ name, unsubscribeUrl: '#' });
  const header = (
    <View style={styles.header}>
      <AppText variant="heading" numberOfLines={3}>
        {email.subject}
      </AppText>
      {addressLine}
    </View>
  );
  return (
    <Screen title={composer.preview} toolbar={header} isScrollable={false}>
      <HtmlView html={email.html} label={text.label} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '85%',
    borderRadius: RADII.sheet,
    borderBottomLeftRadius: SPACING.xs,
  },
});
