// Hooks that read collection stores.

import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { SINGLETON_ID } from '../../functions/domain/records/defineCollection.js';
import { useWorkspace } from '../contexts/WorkspaceContext.js';

/** Returns the store, for writing. It causes no renders. */
export function useCollectionStore(collection) {
  return useWorkspace().getStore(collection);
}

/**
 * Returns 'loading', 'ready' or 'error'. On a device that has never pulled the collection it is
 * 'loading' until the first pull ends, fails or times out, so an empty list is not shown in error.
 */
export function useCollectionStatus(collection) {
  const store = useCollectionStore(collection);
  return useStore(store.state, ({ status, isAwaitingPull }) =>
    status === 'ready' && isAwaitingPull ? 'loading' : status,
  );
}

/** Returns one record, or null. Only a change to that record causes a render. */
export function useRecord(collection, id) {
  const store = useCollectionStore(collection);
  return useStore(store.state, () => store.getRecord(id));
}

function createListSource(store, navigation) {
  let version = null;
  let records = null;
  return {
    subscribe(listener) {
      const stopFunctions = [
        store.state.subscribe(listener),
        navigation?.addListener('focus', listener),
      ];
      return () => stopFunctions.forEach((stop) => stop?.());
    },
    getSnapshot() {
      const currentVersion = store.state.getState().version;
      const isVisible = navigation?.isFocused() ?? true;
      if (records === null || (isVisible && version !== currentVersion)) {
        version = currentVersion;
        records = store.getRecords();
      }
      return records;
    },
  };
}

/**
 * Returns every record, unordered. On a covered screen the array stays as it was until the screen
 * is focused again, so typing in an editor never recomputes the lists beneath it.
 */
export function useRecords(collection) {
  const store = useCollectionStore(collection);
  const navigation = useContext(NavigationContext);
  const source = useMemo(() => createListSource(store, navigation), [store, navigation]);
  return useSyncExternalStore(source.subscribe, source.getSnapshot);
}

/**
 * Returns `[record, saveChanges]` for a collection with one record a profile. Until it is first
 * saved, the record holds the defaults. Offer editing only once the collection's status is 'ready'.
 */
export function useSingleton(collection) {
  const store = useCollectionStore(collection);
  const saveChanges = useCallback(
    (changes) => store.saveRecords([{ ...changes, id: SINGLETON_ID }])[0],
    [store],
  );
  return [useRecord(collection, SINGLETON_ID) ?? collection.defaults, saveChanges];
}
