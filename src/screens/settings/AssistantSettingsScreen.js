import CreditsMeter from '../../components/home/CreditsMeter.js';
import { useServices } from '../../contexts/ServicesContext.js';
import AppText from '../../design/AppText.js';
import Card from '../../design/Card.js';
import ListGroup from '../../design/ListGroup.js';
import ListItem from '../../design/ListItem.js';
import Screen from '../../design/Screen.js';
import SectionLabel from '../../design/SectionLabel.js';
import ToggleItem from '../../design/ToggleItem.js';
import { useCreditBalance, useProfile, useProfileUpdater } from '../../hooks/useProfile.js';
import { formatCalendarDate, formatNumber } from '../../i18n/format.js';
import { strings } from '../../i18n/strings.js';

const text = strings.settings.credits;

export default function AssistantSettingsScreen() {
  const { clock, config } = useServices();
  const { remaining, resetDate, usedByType } = useCreditBalance();
  const profile = useProfile();
  const updateProfile = useProfileUpdater();
  const setConsent = (isGranted) =>
    updateProfile({ assistant_consent_at: isGranted ? clock.now().toISOString() : null });

  return (
    <Screen title={strings.settings.items.AssistantSettings.title}>
      <Card>
        <AppText variant="title">{text.remaining(remaining)}</AppText>
        <AppText color="textSecondary">{text.resetDate(formatCalendarDate(resetDate))}</AppText>
        <CreditsMeter />
      </Card>
      <SectionLabel>{text.usageHeading}</SectionLabel>
      <ListGroup>
        {Object.entries(text.usageTypes).map(([type, labels]) => (
          <ListItem
            key={type}
            {...labels}
            trailing={<AppText variant="bodyStrong">{formatNumber(usedByType[type] ?? 0)}</AppText>}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ToggleItem
          title={text.consentTitle}
          subtitle={strings.common.consent.message(config.modelProviderName)}
          value={profile.assistant_consent_at !== null}
          onChange={setConsent}
        />
      </ListGroup>
    </Screen>
  );
}
