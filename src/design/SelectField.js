import { useState } from 'react';
import { normalizeForSearch } from '../../functions/domain/text.js';
import { strings } from '../i18n/strings.js';
import AppText from './AppText.js';
import BottomSheet from './BottomSheet.js';
import Icon from './Icon.js';
import ListGroup from './ListGroup.js';
import ListItem from './ListItem.js';
import PickerField from './PickerField.js';
import SearchField from './SearchField.js';

const MAX_VISIBLE_OPTIONS = 20;

function OptionList({ options, value, onSelect }) {
  const [query, setQuery] = useState('');
  const searchTerm = normalizeForSearch(query.trim());
  const matches = options.filter(({ label }) => normalizeForSearch(label).includes(searchTerm));
  const hiddenCount = matches.length - MAX_VISIBLE_OPTIONS;
  return (
    <>
      {options.length > MAX_VISIBLE_OPTIONS && (
        <SearchField label={strings.common.search} value={query} onChangeText={setQuery} />
      )}
      {matches.length === 0 ? (
        <AppText color="textSecondary">{strings.common.noMatches}</AppText>
      ) : (
        <ListGroup>
          {matches.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
            <ListItem
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.description}
              trailing={option.value === value && <Icon name="checkmark" color="primary" />}
              onPress={() => onSelect(option.value)}
            />
          ))}
        </ListGroup>
      )}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {strings.common.searchForMore(hiddenCount)}
        </AppText>
      )}
    </>
  );
}

/** Chooses one of `options`, `[{ value, label, description? }]`. A long list gets a search field. */
export default function SelectField({ options, value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(selectedValue) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField
        icon="chevron-down"
        text={options.find((option) => option.value === value)?.label}
        placeholder={strings.common.choose}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <BottomSheet title={fieldProps.label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <OptionList options={options} value={value} onSelect={handleSelect} />
      </BottomSheet>
    </>
  );
}
