import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { strings } from '../../i18n/strings.js';

const SHORTCUT_SYMBOLS = { new_post: 'square.and.pencil', news: 'newspaper', contacts: 'person.2' };
const SHORTCUTS = Object.entries(SHORTCUT_SYMBOLS).map(([id, symbolName]) => ({
  id,
  symbolName,
  title: strings.notifications.shortcuts[id],
}));

/** Opens the screen of a home-screen shortcut or a tapped notification. */
export default function ExternalLinkObserver() {
  const { quickActions, notifications, crashReporter } = useServices();
  const openLink = useOpenLink();
  useEffect(() => {
    quickActions.setShortcuts(SHORTCUTS).catch(crashReporter.reportError);
  }, [quickActions, crashReporter]);
  useEffect(() => quickActions.subscribeToLinks(openLink), [quickActions, openLink]);
  useEffect(() => notifications.subscribeToLinks(openLink), [notifications, openLink]);
  return null;
}
