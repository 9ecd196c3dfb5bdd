import BlockedSendersScreen from '../../screens/inbox/BlockedSendersScreen.js';
import InboxMessageScreen from '../../screens/inbox/InboxMessageScreen.js';
import InboxRequestScreen from '../../screens/inbox/InboxRequestScreen.js';
import InboxScreen from '../../screens/inbox/InboxScreen.js';

export const routes = {
  BlockedSenders: BlockedSendersScreen,
  Inbox: InboxScreen,
  InboxMessage: InboxMessageScreen,
  InboxRequest: InboxRequestScreen,
};
