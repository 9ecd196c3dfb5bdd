import { createFeedClientStandIn } from './feedClient.js';
import { createLanguageModelStandIn } from './languageModel.js';
import { createPushChannelStandIn } from './pushChannel.js';
import { createSmsGatewayStandIn } from './smsGateway.js';

/** Returns the adapters that replace production's, given `{ settings, firestore, productionAdapters }`. */
export function createStandIns(dependencies) {
  return {
    ...createFeedClientStandIn(dependencies),
    ...createLanguageModelStandIn(dependencies),
    ...createPushChannelStandIn(dependencies),
    ...createSmsGatewayStandIn(dependencies),
  };
}
