// The catalogue of every text that users see, one module a feature.

import { account } from './en/account.js';
import { assistant } from './en/assistant.js';
import { auth } from './en/auth.js';
import { brand } from './en/brand.js';
import { calendar } from './en/calendar.js';
import { campaigns } from './en/campaigns.js';
import { common } from './en/common.js';
import { contacts } from './en/contacts.js';
import { designs } from './en/designs.js';
import { drafts } from './en/drafts.js';
import { health } from './en/health.js';
import { home } from './en/home.js';
import { inbox } from './en/inbox.js';
import { news } from './en/news.js';
import { notifications } from './en/notifications.js';
import { onboarding } from './en/onboarding.js';
import { page } from './en/page.js';
import { plan } from './en/plan.js';
import { roles } from './en/roles.js';
import { settings } from './en/settings.js';
import { trial } from './en/trial.js';
import { voice } from './en/voice.js';

export const strings = {
  account,
  assistant,
  auth,
  brand,
  calendar,
  campaigns,
  common,
  contacts,
  designs,
  drafts,
  health,
  home,
  inbox,
  news,
  notifications,
  onboarding,
  page,
  plan,
  roles,
  settings,
  trial,
  voice,
};
