import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { LINKS } from '../data/links.js';

/** Returns `openLink({ name, params })`. A name that a newer server sent opens Home. */
export function useOpenLink() {
  const navigation = useNavigation();
  const services = useServices();
  return useCallback(
    ({ name, params }) =>
      navigation.navigate(...(LINKS[name] ?? LINKS.home)(params ?? {}, services)),
    [navigation, services],
  );
}
