import { seedPage } from './seedPage.js';
import { seedReach } from './seedReach.js';

/** Each `(context, { profile, email })` adds what only the server holds. They run in this order. */
export const SERVER_SEEDERS = [seedPage, seedReach];
