import { sortBy, union } from 'es-toolkit/array';
import {
  MARK_POLICIES,
  MAX_SIGN_OFF_LENGTH,
  VOICE_SETTINGS,
} from '../../../functions/domain/voice/collections.js';
import { getLanguageOptions } from '../../data/localeOptions.js';
import AppText from '../../design/AppText.js';
import Card from '../../design/Card.js';
import Column from '../../design/Column.js';
import SectionLabel from '../../design/SectionLabel.js';
import SegmentedControl from '../../design/SegmentedControl.js';
import SelectField from '../../design/SelectField.js';
import TextField from '../../design/TextField.js';
import { useProfile, useProfileUpdater } from '../../hooks/useProfile.js';
import { useSingleton } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const text = strings.voice.rules;
const POLICY_OPTIONS = MARK_POLICIES.map((value) => ({ value, label: text.policies[value] }));
const NO_WORD_LIMIT = 0;
const WORD_LIMITS = [NO_WORD_LIMIT, 25, 40, 60, 100, 150];

/** A learned limit may be none of WORD_LIMITS. */
function getWordLimitOptions(selectedLimit) {
  return sortBy(union(WORD_LIMITS, [selectedLimit]), [Number]).map((value) => ({
    value,
    label: value === NO_WORD_LIMIT ? text.noWordLimit : text.wordLimitOption(value),
  }));
}

/** The preferences that have one value each. Every change is saved at once. */
export default function VoicePreferences() {
  const [settings, saveSettings] = useSingleton(VOICE_SETTINGS);
  const { language } = useProfile();
  const updateProfile = useProfileUpdater();
  const wordLimit = settings.max_post_words ?? NO_WORD_LIMIT;
  return (
    <>
      <SectionLabel>{text.marksHeading}</SectionLabel>
      <Card>
        <Column>
          {Object.entries(text.marks).map(([name, label]) => (
            <Column key={name} gap="xs">
              <AppText role="heading" variant="bodyStrong">
                {label}
              </AppText>
              <SegmentedControl
                options={POLICY_OPTIONS}
                value={settings[name]}
                onChange={(policy) => saveSettings({ [name]: policy })}
              />
            </Column>
          ))}
        </Column>
      </Card>
      <SectionLabel>{text.postsHeading}</SectionLabel>
      <TextField
        label={text.signOff}
        placeholder={text.signOffPlaceholder}
        hint={text.signOffHint}
        maxLength={MAX_SIGN_OFF_LENGTH}
        value={settings.sign_off}
        onChangeText={(signOff) => saveSettings({ sign_off: signOff })}
      />
      <SelectField
        label={text.wordLimit}
        options={getWordLimitOptions(wordLimit)}
        value={wordLimit}
        onChange={(limit) =>
          saveSettings({ max_post_words: limit === NO_WORD_LIMIT ? null : limit })
        }
      />
      <SectionLabel>{text.languageHeading}</SectionLabel>
      <SelectField
        label={text.language}
        options={getLanguageOptions()}
        value={language}
        onChange={(value) => updateProfile({ language: value })}
      />
    </>
  );
}
