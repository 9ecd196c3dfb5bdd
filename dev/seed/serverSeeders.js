import { seedNews } from './seedNews.js';
import { seedPage } from './seedPage.js';
import { seedReach } from './seedReach.js';

/** Each `(context, { profile, email })` adds what only the server holds. They run in this order. */
export const SERVER_SEEDERS = [seedNews, seedPage, seedReach];
