import { act, screen } from '@testing-library/react-native';
import { HEALTH_SNAPSHOTS } from '../../functions/domain/health/collections.js';
import { PUBLIC_PAGE } from '../../functions/domain/page/collections.js';
import { fillField, pressControl } from '../../test/jest/interactions.js';
import { buildPage, expectServerRecords, renderHome } from '../../test/jest/renderHome.js';

describe('health', () => {
  test("stores today's snapshot", async () => {
    const { backend } = await renderHome({
      records: [buildPage({ status: 'published' })],
    });
    await expectServerRecords(backend, HEALTH_SNAPSHOTS, [
      { id: '2027-03-27', total: 17, scores: { presence: 100 } },
    ]);
  });

  test('a covered Home does not overwrite a newer snapshot from its stale records', async () => {
    const { appLifecycle, backend } = await renderHome();
    await expectServerRecords(backend, HEALTH_SNAPSHOTS, [{ total: 0 }]);
    await pressControl('Settings');
    await screen.findByRole('button', { name: /^Sign out/ });
    const snapshot = { id: '2027-03-27', total: 17, scores: { presence: 100 } };
    await act(async () => {
      backend.writeRecords(PUBLIC_PAGE, [{ id: 'main', status: 'published' }]);
      backend.writeRecords(HEALTH_SNAPSHOTS, [snapshot]);
    });
    // Returning to the front recomputes the scores, and leaving it pushes any change.
    await act(async () => appLifecycle.emit(true));
    await act(async () => appLifecycle.emit(false));
    expect(backend.server.listRecords(HEALTH_SNAPSHOTS)).toMatchObject([snapshot]);
  });

  test('a suggestion opens the screen that raises the score offline', async () => {
    const { network } = await renderHome({ role: 'official' });
    await pressControl(/^Campaign health/);
    network.emit(false);
    await pressControl(/^Add 3 commitments to gain 17 points/);
    await pressControl('Add a commitment');
    await fillField('What will you get done?', 'Fix Elm Street');
    await pressControl('Save');
    await screen.findByText('0 of 1 delivered');
    await pressControl('Back');
    expect(
      await screen.findByRole('progressbar', { name: 'Message', value: { now: 33 } }),
    ).toBeVisible();
  });
});
