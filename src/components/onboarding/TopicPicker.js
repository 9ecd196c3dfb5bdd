import { union, uniqBy } from 'es-toolkit/array';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  MAX_TOPIC_COUNT,
  MAX_TOPIC_LENGTH,
} from '../../../functions/domain/profile/collections.js';
import { normalizeForSearch } from '../../../functions/domain/text.js';
import Chip from '../../design/Chip.js';
import ChipGroup from '../../design/ChipGroup.js';
import IconButton from '../../design/IconButton.js';
import SectionLabel from '../../design/SectionLabel.js';
import TextField from '../../design/TextField.js';
import { strings } from '../../i18n/strings.js';
import DisabledReason from '../common/DisabledReason.js';

const text = strings.onboarding.topics;

export default function TopicPicker({ value: topics, profile, onChange }) {
  const [customTopic, setCustomTopic] = useState('');
  const isFull = topics.length >= MAX_TOPIC_COUNT;
  const options = union(text.listSuggestedTopics(profile), topics);

  function toggleTopic(topic) {
    onChange(
      topics.includes(topic) ? topics.filter((other) => other !== topic) : [...topics, topic],
    );
  }

  function addCustomTopic() {
    const typedTopic = customTopic.trim();
    if (typedTopic === '' || isFull) return;
    const existingOption = options.find(
      (option) => normalizeForSearch(option) === normalizeForSearch(typedTopic),
    );
    onChange(uniqBy([...topics, existingOption ?? typedTopic], normalizeForSearch));
    setCustomTopic('');
  }

  // On a phone, pressing Continue or Back does not blur the field first.
  const handleUnmount = useEffectEvent(addCustomTopic);
  useEffect(() => () => handleUnmount(), []);

  return (
    <>
      <SectionLabel>{text.counter(topics.length, MAX_TOPIC_COUNT)}</SectionLabel>
      <DisabledReason reason={isFull && text.limitReached(MAX_TOPIC_COUNT)} />
      <ChipGroup>
        {options.map((topic) => (
          <Chip
            key={topic}
            label={topic}
            icon={topics.includes(topic) ? 'checkmark' : undefined}
            isSelected={topics.includes(topic)}
            isDisabled={isFull && !topics.includes(topic)}
            onPress={() => toggleTopic(topic)}
          />
        ))}
      </ChipGroup>
      <TextField
        label={text.customLabel}
        placeholder={text.customPlaceholder}
        value={customTopic}
        onChangeText={setCustomTopic}
        maxLength={MAX_TOPIC_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={addCustomTopic}
        onBlur={addCustomTopic}
        trailing={
          <IconButton
            icon="add-circle-outline"
            color="primary"
            size={26}
            label={text.addTopic}
            isDisabled={isFull}
            onPress={addCustomTopic}
          />
        }
      />
    </>
  );
}
