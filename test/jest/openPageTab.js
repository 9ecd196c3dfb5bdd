import { waitFor } from '@testing-library/react-native';
import { PUBLIC_PAGE } from '../../functions/domain/page/collections.js';
import { openTab } from './interactions.js';
import { renderLocalApp } from './renderLocalApp.js';

const checkPageSlug = ({ slug }) => ({ is_available: true, suggestion: slug });

export async function openPageTab({ page, functions, records = [], ...options } = {}) {
  const services = await renderLocalApp({
    records: [{ collection: PUBLIC_PAGE, records: [{ id: 'main', ...page }] }, ...records],
    functions: { checkPageSlug, ...functions },
    ...options,
  });
  await openTab('Page');
  const waitForStoredPage = (expected) =>
    waitFor(() =>
      expect(services.backend.server.readData(PUBLIC_PAGE, 'main')).toMatchObject(expected),
    );
  return { ...services, waitForStoredPage };
}
