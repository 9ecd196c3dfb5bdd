import { useServices } from '../../contexts/ServicesContext.js';
import AppText from '../../design/AppText.js';
import Card from '../../design/Card.js';
import Screen from '../../design/Screen.js';
import { strings } from '../../i18n/strings.js';

export default function PrivacyNoticeScreen() {
  const { config } = useServices();
  return (
    <Screen title={strings.settings.items.PrivacyNotice.title}>
      {strings.account.privacy(config.modelProviderName).map(({ title, text }) => (
        <Card key={title}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{text}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
