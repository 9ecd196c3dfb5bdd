import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { useContext, useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { resolveLink } from '../../utils/resolveLink.js';

/** Opens the screen of a home-screen shortcut or a tapped notification. */
export default function ExternalLinkObserver() {
  const services = useServices();
  const navigation = useContext(NavigationContainerRefContext);
  useEffect(() => {
    function openLink(link) {
      const [routeName, params, options] = resolveLink(link, services);
      const currentRoute = navigation.getCurrentRoute();
      // `navigate` would give the current screen new params while it keeps another record's state.
      if (currentRoute.name === routeName && !isEqual(currentRoute.params ?? {}, params)) {
        navigation.dispatch(StackActions.push(routeName, params));
      } else {
        navigation.navigate(routeName, params, options);
      }
    }
    const stopFunctions = [
      services.quickActions.subscribeToLinks(openLink),
      services.notifications.subscribeToLinks(openLink),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }, [services, navigation]);
  return null;
}
