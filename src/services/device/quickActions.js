import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';
import { createLinkQueue } from '../../utils/createLinkQueue.js';

const { pushLink, subscribeToLinks } = createLinkQueue();
// `initial` never clears, so it is read once, here.
if (QuickActions.initial) pushLink({ name: QuickActions.initial.id });
QuickActions.addListener(({ id }) => pushLink({ name: id }));

export const quickActions = {
  subscribeToLinks,
  /** Each shortcut's `id` is a link name. Android shows the app's icon. */
  setShortcuts: (shortcuts) =>
    QuickActions.setItems(
      shortcuts.map(({ id, title, symbolName }) => ({
        id,
        title,
        icon: Platform.OS === 'ios' ? `symbol:${symbolName}` : undefined,
      })),
    ),
};
