import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { resolveLink } from '../utils/resolveLink.js';

/** Returns `openLink({ name, params })`. */
export function useOpenLink() {
  const navigation = useNavigation();
  const services = useServices();
  return useCallback(
    (link) => navigation.navigate(...resolveLink(link, services)),
    [navigation, services],
  );
}
