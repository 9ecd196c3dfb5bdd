import ArticleScreen from '../../screens/news/ArticleScreen.js';
import NewsScreen from '../../screens/news/NewsScreen.js';
import NewsSourcesScreen from '../../screens/news/NewsSourcesScreen.js';

export const tabs = { News: NewsScreen };
export const routes = { Article: ArticleScreen, NewsSources: NewsSourcesScreen };
