import { useNavigation } from '@react-navigation/native';
import { difference, union, xor } from 'es-toolkit/array';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../design/AppText.js';
import Button from '../../design/Button.js';
import Column from '../../design/Column.js';
import GroupedList from '../../design/GroupedList.js';
import Row from '../../design/Row.js';
import SearchField from '../../design/SearchField.js';
import StatusView from '../../design/StatusView.js';
import { SPACING } from '../../design/tokens.js';
import { useContactActions } from '../../hooks/contacts/useContactActions.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useProfile } from '../../hooks/useProfile.js';
import { strings } from '../../i18n/strings.js';
import ContactFilters from './ContactFilters.js';
import ContactItem from './ContactItem.js';

const text = strings.contacts;

/**
 * Searches, filters and lists contacts.
 *
 * @param search The result of useContactSearch.
 * @param selectedIds Null while a tap opens a contact, and an array while a tap selects one.
 */
export default function ContactBrowser({ search, selectedIds, onChangeSelection }) {
  const navigation = useNavigation();
  const { country } = useProfile();
  const exportAction = useAsyncAction(useContactActions().exportContacts);
  const { matches } = search;
  const sections = useMemo(() => [{ items: matches }], [matches]);
  const selection = useMemo(() => selectedIds && new Set(selectedIds), [selectedIds]);
  const areAllSelected = selection !== null && matches.every(({ id }) => selection.has(id));

  function toggleAll() {
    const matchIds = matches.map(({ id }) => id);
    onChangeSelection(
      areAllSelected ? difference(selectedIds, matchIds) : union(selectedIds, matchIds),
    );
  }

  function handlePress({ id }) {
    if (selection) onChangeSelection(xor(selectedIds, [id]));
    else navigation.navigate('ContactEditor', { contactId: id });
  }

  const buttons = selection
    ? [{ label: areAllSelected ? text.selection.none : text.selection.all, onPress: toggleAll }]
    : [
        {
          label: text.export,
          isLoading: exportAction.isRunning,
          onPress: () => exportAction.runAction(matches),
        },
        { label: text.selection.start, onPress: () => onChangeSelection([]) },
      ];
  const header = (
    <Column gap="none" style={styles.header}>
      <Column gap="xs">
        <SearchField label={text.search} value={search.query} onChangeText={search.setQuery} />
        <ContactFilters
          filters={search.filters}
          tags={search.tags}
          onToggle={search.toggleFilter}
        />
      </Column>
      {matches.length > 0 && (
        <Row wrap gap="none" justify="space-between">
          <AppText variant="overline" color="textSecondary">
            {text.countContacts(matches.length)}
          </AppText>
          <Row gap="none">
            {buttons.map((button) => (
              <Button key={button.label} isCompact variant="text" {...button} />
            ))}
          </Row>
        </Row>
      )}
    </Column>
  );

  return (
    <GroupedList
      sections={sections}
      ListHeaderComponent={header}
      ListEmptyComponent={<StatusView icon="search-outline" {...text.noResults} />}
      renderItem={(contact) => (
        <ContactItem
          contact={contact}
          country={country}
          isSelected={selection?.has(contact.id)}
          onPress={handlePress}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.xs } });
