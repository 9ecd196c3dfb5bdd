import AssistantResultObserver from '../../components/drafts/AssistantResultObserver.js';
import CreateScreen from '../../screens/drafts/CreateScreen.js';
import PostComposerScreen from '../../screens/drafts/PostComposerScreen.js';

export const tabs = { Create: CreateScreen };
export const routes = { PostComposer: PostComposerScreen };
export const observers = { AssistantResultObserver };
