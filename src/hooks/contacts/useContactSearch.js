import { useDeferredValue, useMemo, useState } from 'react';
import {
  buildSearchIndex,
  filterContacts,
  listTags,
  searchContacts,
} from '../../../functions/domain/contacts/searchContacts.js';

export function useContactSearch(contacts) {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState({ tag: null, consentFilter: null, scope: null });
  const deferredQuery = useDeferredValue(query);
  const tags = useMemo(() => listTags(contacts), [contacts]);
  const index = useMemo(
    () => buildSearchIndex(filterContacts(contacts, filters)),
    [contacts, filters],
  );
  const matches = useMemo(() => searchContacts(index, deferredQuery), [index, deferredQuery]);
  const toggleFilter = (name, value) =>
    setFilters({ ...filters, [name]: filters[name] === value ? null : value });
  return { query, setQuery, filters, toggleFilter, tags, matches };
}
