// The set-up shared by the tests of Home, the plan, life events and health.

import { waitFor } from '@testing-library/react-native';
import { PUBLIC_PAGE } from '../../functions/domain/page/collections.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { renderLocalApp } from './renderLocalApp.js';

export const NOW = '2027-03-27T16:00:00Z';

export const POSITION = { id: 'bus', title: 'Keep the night bus', text: '' };

export const renderHome = ({ now = NOW, ...options } = {}) =>
  renderLocalApp({ services: { clock: createFakeClock(now) }, ...options });

export const buildPage = (values) => ({
  collection: PUBLIC_PAGE,
  records: [{ id: 'main', ...values }],
});

export const expectServerRecords = (backend, collection, expected) =>
  waitFor(() => expect(backend.server.listRecords(collection)).toMatchObject(expected));
