// A feature's module exports `routes` for the root stack and, where it has them, `tabs` and
// `observers`: components that render nothing and stay mounted while a profile is open.

import * as auth from './auth.js';
import * as brand from './brand.js';
import * as calendar from './calendar.js';
import * as designs from './designs.js';
import * as drafts from './drafts.js';
import * as home from './home.js';
import * as inbox from './inbox.js';
import * as news from './news.js';
import * as page from './page.js';
import * as reach from './reach.js';
import * as settings from './settings.js';
import * as voice from './voice.js';

// In tab order.
const FEATURES = [
  home,
  drafts,
  news,
  page,
  reach,
  auth,
  brand,
  calendar,
  designs,
  inbox,
  settings,
  voice,
];

const mergeExports = (name) => Object.assign({}, ...FEATURES.map((feature) => feature[name]));

export const TAB_SCREENS = mergeExports('tabs');
export const FEATURE_ROUTES = mergeExports('routes');
export const OBSERVERS = mergeExports('observers');
