import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { PROFILE } from '../../../functions/domain/profile/collections.js';
import AppText from '../../design/AppText.js';
import Banner from '../../design/Banner.js';
import Button from '../../design/Button.js';
import ChoiceCard from '../../design/ChoiceCard.js';
import Column from '../../design/Column.js';
import FormTextField from '../../design/FormTextField.js';
import IconTile from '../../design/IconTile.js';
import Screen from '../../design/Screen.js';
import { useLifeEvent } from '../../hooks/roles/useLifeEvent.js';
import { strings } from '../../i18n/strings.js';
import { requireText } from '../../utils/formRules.js';
import GuardedButton from '../common/GuardedButton.js';
import DateFields from './DateFields.js';
import { LIFE_EVENT_ICONS } from './LifeEventList.js';

const text = strings.roles;

export default function LifeEventForm({ type }) {
  const { today, defaultValues, changesRole, hasPageChoice, confirmation } = useLifeEvent(type);
  const [shouldUnpublish, setShouldUnpublish] = useState(false);
  const form = useForm({ defaultValues });
  const { heading, message, confirm } = text.lifeEvents[type];
  const { office, ...dates } = defaultValues;
  const pastNames = type === 'leave_office' ? ['term_end_date'] : [];
  const ConfirmButton = changesRole || hasPageChoice ? GuardedButton : Button;

  const footer = (
    <>
      {confirmation.errorMessage && <Banner tone="error" message={confirmation.errorMessage} />}
      <ConfirmButton
        kind="server"
        label={confirm}
        isLoading={confirmation.isRunning}
        onPress={form.handleSubmit((values) => confirmation.runAction(values, { shouldUnpublish }))}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <IconTile name={LIFE_EVENT_ICONS[type]} size={64} />
      <AppText variant="title">{heading}</AppText>
      <AppText color="textSecondary">{message}</AppText>
      {office !== undefined && (
        <FormTextField
          control={form.control}
          name="office"
          rules={requireText(strings.onboarding.role.officeRequired)}
          label={text.officeLabel}
          maxLength={PROFILE.fields.office.maxSize}
          autoCapitalize="words"
        />
      )}
      <DateFields
        control={form.control}
        names={Object.keys(dates)}
        requiredNames={['election_date', ...pastNames]}
        pastNames={pastNames}
        today={today}
      />
      {hasPageChoice && (
        <Column role="radiogroup" aria-label={text.pageChoice.label}>
          <ChoiceCard
            {...text.pageChoice.keep}
            icon="globe-outline"
            isSelected={!shouldUnpublish}
            onPress={() => setShouldUnpublish(false)}
          />
          <ChoiceCard
            {...text.pageChoice.unpublish}
            icon="eye-off-outline"
            isSelected={shouldUnpublish}
            onPress={() => setShouldUnpublish(true)}
          />
        </Column>
      )}
    </Screen>
  );
}
