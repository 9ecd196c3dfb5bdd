import { sortBy } from 'es-toolkit/array';
import { useState } from 'react';
import {
  RULE_TYPES,
  STYLE_RULES,
  VOICE_SETTINGS,
} from '../../../functions/domain/voice/collections.js';
import CollectionBoundary from '../../components/common/CollectionBoundary.js';
import ConnectionBanner from '../../components/common/ConnectionBanner.js';
import RuleSection from '../../components/voice/RuleSection.js';
import RuleSheet from '../../components/voice/RuleSheet.js';
import VoicePreferences from '../../components/voice/VoicePreferences.js';
import AppText from '../../design/AppText.js';
import Screen from '../../design/Screen.js';
import { useRecords } from '../../hooks/useRecords.js';
import { strings } from '../../i18n/strings.js';

const text = strings.voice.rules;

export default function VoiceRulesScreen() {
  const rules = sortBy(useRecords(STYLE_RULES), ['created_at', 'text']);
  const [editedRule, setEditedRule] = useState(null);
  return (
    <Screen title={text.title}>
      <ConnectionBanner />
      <CollectionBoundary collections={[STYLE_RULES, VOICE_SETTINGS]}>
        <AppText color="textSecondary">{text.introduction}</AppText>
        {RULE_TYPES.map((type) => (
          <RuleSection
            key={type}
            type={type}
            rules={rules.filter((rule) => rule.type === type)}
            onEdit={setEditedRule}
          />
        ))}
        <VoicePreferences />
      </CollectionBoundary>
      {editedRule && <RuleSheet rule={editedRule} onClose={() => setEditedRule(null)} />}
    </Screen>
  );
}
