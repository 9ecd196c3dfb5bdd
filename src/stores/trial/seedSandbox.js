import { PROFILE } from '../../../functions/domain/profile/collections.js';
import { createRecordMetadata } from '../../../functions/domain/records/defineCollection.js';
import { buildSampleRecords } from '../../data/sample/index.js';
import { buildSampleProfile } from '../../data/sample/profile.js';

/** Fills the trial's workspace with the sample profile for `role`, and waits until it is on disk. */
export async function seedSandbox(workspace, role) {
  const { profileId, services } = workspace;
  const now = services.clock.now();

  async function storeRecords({ collection, records }) {
    const store = await workspace.loadStore(collection);
    store.receiveRecords(
      records.map((values) => ({
        ...createRecordMetadata({ id: values.id, profileId, now }),
        ...values,
      })),
    );
  }

  const profile = {
    ...buildSampleProfile(role, now, services.getDeviceLocale().timeZone),
    id: profileId,
    is_sandbox: true,
  };
  await storeRecords({ collection: PROFILE, records: [profile] });
  await Promise.all(buildSampleRecords({ profile: workspace.getProfile(), now }).map(storeRecords));
  await workspace.persistChanges();
}
