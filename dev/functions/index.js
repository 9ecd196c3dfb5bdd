// The entry point that the Functions emulator loads.

import { createDevFunctions } from './createDevFunctions.js';
import { createTestControl } from './testControl.js';

const { functions, getContext } = createDevFunctions();

export const testControl = createTestControl({ functions, getContext });

export const { adapt, createProfile, draft, ping, requestCode, runDueJobs, verifyCode } = functions;
