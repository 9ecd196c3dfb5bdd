import * as brand from './brand/collections.js';
import * as calendar from './calendar/collections.js';
import * as campaigns from './campaigns/collections.js';
import * as contacts from './contacts/collections.js';
import * as designs from './designs/collections.js';
import * as drafts from './drafts/collections.js';
import * as health from './health/collections.js';
import * as inbox from './inbox/collections.js';
import * as news from './news/collections.js';
import * as notifications from './notifications/collections.js';
import * as page from './page/collections.js';
import * as plan from './plan/collections.js';
import * as voice from './voice/collections.js';

/** Every collection under profiles/{uid} that devices sync. firestore.rules is built from this. */
export const COLLECTIONS = [
  brand,
  calendar,
  campaigns,
  contacts,
  designs,
  drafts,
  health,
  inbox,
  news,
  notifications,
  page,
  plan,
  voice,
].flatMap(({ collections }) => collections);
