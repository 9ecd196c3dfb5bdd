import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { strings } from '../i18n/strings.js';

const SHORTCUT_SYMBOLS = { new_post: 'square.and.pencil', news: 'newspaper', contacts: 'person.2' };
const SHORTCUTS = Object.entries(SHORTCUT_SYMBOLS).map(([id, symbolName]) => ({
  id,
  symbolName,
  title: strings.notifications.shortcuts[id],
}));

/** Registers the home-screen shortcuts. ExternalLinkObserver opens their screens. */
export function useShortcutRegistration() {
  const { quickActions, crashReporter } = useServices();
  useEffect(() => {
    quickActions.setShortcuts(SHORTCUTS).catch(crashReporter.reportError);
  }, [quickActions, crashReporter]);
}
