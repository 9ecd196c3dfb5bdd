import { act, waitFor } from '@testing-library/react-native';
import { createFakeClock } from '../../test/fakes/createFakeClock.js';
import { renderLocalApp } from '../../test/jest/renderLocalApp.js';
import { ASSET_CLEANUP_INTERVAL_MS } from '../stores/assets/cleanUpAssets.js';

test('reconnecting runs a cleanup that is due', async () => {
  const clock = createFakeClock();
  const { backend, files, network } = await renderLocalApp({
    hasSamples: true,
    services: { clock },
  });
  await waitFor(() => expect(files.contents.size).toBeGreaterThan(0));
  await act(async () => network.emit(false));
  clock.advanceTime(ASSET_CLEANUP_INTERVAL_MS);
  await act(async () => network.emit(true));
  await waitFor(() =>
    expect(backend.calls.map(({ name }) => name)).toContain('deleteUnusedAssets'),
  );
});
