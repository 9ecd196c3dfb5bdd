import { z } from 'zod';
import { MINUTE_MS } from '../../domain/time.js';
import { defineCallable, idSchema } from '../../server/callable.js';
import { createLazyHandler } from '../../server/createLazyHandler.js';
import { defineHttpFunction } from '../../server/triggers.js';
import { deleteAccount, resumeAccountDeletions } from './deleteAccount.js';

const DELETION_TIMEOUT_SECONDS = 300;
/** Relative to the profile: `name` or `name/id/name`. */
const collectionPathSchema = z.string().regex(/^[a-z_]{1,64}(\/[\w-]{1,128}\/[a-z_]{1,64})?$/);

export const functions = {
  deleteAccount: defineCallable({
    handler: deleteAccount,
    timeoutSeconds: DELETION_TIMEOUT_SECONDS,
  }),
  accountDeletion: defineHttpFunction({
    handler: createLazyHandler(() => import('./serveDeletionPage.js'), 'serveDeletionPage'),
    timeoutSeconds: DELETION_TIMEOUT_SECONDS,
  }),
  getAccountStatus: defineCallable({
    access: 'public',
    inputSchema: z.object({ profile_id: idSchema }),
    handler: createLazyHandler(() => import('./getAccountStatus.js'), 'getAccountStatus'),
  }),
  exportAccount: defineCallable({
    rateLimit: { maxCount: 300, windowMs: MINUTE_MS },
    inputSchema: z.object({
      collection_path: collectionPathSchema.optional(),
      after_id: z
        .string()
        .regex(/^[^/]{1,256}$/)
        .nullish(),
    }),
    handler: createLazyHandler(() => import('./exportAccount.js'), 'exportAccount'),
  }),
};

export const scheduledJobs = [resumeAccountDeletions];
