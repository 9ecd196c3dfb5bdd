import { HOUR_MS } from '../../domain/time.js';
import { defineCallable } from '../../server/callable.js';
import { deleteUnusedAssets } from './deleteUnusedAssets.js';

export const functions = {
  deleteUnusedAssets: defineCallable({
    rateLimit: { maxCount: 30, windowMs: HOUR_MS },
    handler: deleteUnusedAssets,
  }),
};
