import AssistantResultObserver from '../../components/drafts/AssistantResultObserver.js';
import CreateScreen from '../../screens/drafts/CreateScreen.js';
import LongFormComposerScreen from '../../screens/drafts/LongFormComposerScreen.js';
import PostComposerScreen from '../../screens/drafts/PostComposerScreen.js';
import TeleprompterScreen from '../../screens/drafts/TeleprompterScreen.js';

export const tabs = { Create: CreateScreen };
export const routes = {
  PostComposer: PostComposerScreen,
  LongFormComposer: LongFormComposerScreen,
  Teleprompter: TeleprompterScreen,
};
export const observers = { AssistantResultObserver };
