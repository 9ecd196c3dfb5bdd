// In the preview, /?shortcut=news stands in for a home-screen shortcut.

import { createLinkQueue } from '../../src/utils/createLinkQueue.js';

const { pushLink, subscribeToLinks } = createLinkQueue();
const name = new URLSearchParams(window.location.search).get('shortcut');
if (name) pushLink({ name });

export const quickActions = {
  subscribeToLinks,
  setShortcuts: async (shortcuts) =>
    console.debug(`Shortcuts: ${shortcuts.map(({ id }) => id).join(', ')}`),
};
