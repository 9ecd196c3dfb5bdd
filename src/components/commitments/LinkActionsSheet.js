import { useState } from 'react';
import { normalizeForSearch } from '../../../functions/domain/text.js';
import AppText from '../../design/AppText.js';
import BottomSheet from '../../design/BottomSheet.js';
import Button from '../../design/Button.js';
import Icon from '../../design/Icon.js';
import ListGroup from '../../design/ListGroup.js';
import SearchField from '../../design/SearchField.js';
import { strings } from '../../i18n/strings.js';
import ActionItem from './ActionItem.js';

const MAX_VISIBLE_ACTION_COUNT = 30;
const text = strings.common;

/** Chooses which of `actions` back a commitment. Each tap is saved at once. */
export default function LinkActionsSheet({ actions, selectedIds, onToggle, onClose }) {
  const [query, setQuery] = useState('');
  const searchTerm = normalizeForSearch(query.trim());
  const matches = actions.filter(({ title }) => normalizeForSearch(title).includes(searchTerm));
  const hiddenCount = matches.length - MAX_VISIBLE_ACTION_COUNT;

  function renderAction(action) {
    const isSelected = selectedIds.includes(action.id);
    const checkbox = (
      <Icon name={isSelected ? 'checkbox' : 'square-outline'} color="primary" size={24} />
    );
    return (
      <ActionItem
        key={action.id}
        action={action}
        role="checkbox"
        aria-checked={isSelected}
        trailing={checkbox}
        onPress={() => onToggle(action.id)}
      />
    );
  }

  return (
    <BottomSheet
      title={strings.home.commitments.actionsHeading}
      footer={<Button label={text.done} onPress={onClose} />}
      onClose={onClose}
    >
      {actions.length > MAX_VISIBLE_ACTION_COUNT && (
        <SearchField label={text.search} value={query} onChangeText={setQuery} />
      )}
      {matches.length > 0 ? (
        <ListGroup>{matches.slice(0, MAX_VISIBLE_ACTION_COUNT).map(renderAction)}</ListGroup>
      ) : (
        <AppText color="textSecondary">{text.noMatches}</AppText>
      )}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {text.searchForMore(hiddenCount)}
        </AppText>
      )}
    </BottomSheet>
  );
}
