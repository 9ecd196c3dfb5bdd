import { z } from 'zod';
import { SEND_CHANNELS } from '../../domain/contacts/channels.js';
import { MAX_LIST_NAME_LENGTH, SUPPRESSION_REQUESTS } from '../../domain/contacts/collections.js';
import { COLUMN_ROLES, MAX_COLUMN_COUNT } from '../../domain/contacts/columnRoles.js';
import { SCOPES } from '../../domain/records/fields.js';
import { MINUTE_MS } from '../../domain/time.js';
import { defineCallable, idSchema } from '../../server/callable.js';
import { createLazyHandler } from '../../server/createLazyHandler.js';
import { defineCreateTrigger } from '../../server/triggers.js';

const IMPORT_OPTIONS = {
  memory: '2GiB',
  concurrency: 2,
  timeoutSeconds: 300,
  rateLimit: { maxCount: 30, windowMs: MINUTE_MS },
};

const fileSchema = z.object({
  file_name: z.string().max(255),
  /** Base64. parseContactFile refuses a file past the size limit, with its own error code. */
  data: z.string(),
  sheet_name: z.string().max(255).nullish(),
  column_roles: z.array(z.enum(COLUMN_ROLES)).max(MAX_COLUMN_COUNT).nullish(),
});

export const functions = {
  previewContactImport: defineCallable({
    ...IMPORT_OPTIONS,
    inputSchema: fileSchema,
    handler: createLazyHandler(() => import('./previewContactImport.js'), 'previewContactImport'),
  }),
  importContacts: defineCallable({
    ...IMPORT_OPTIONS,
    inputSchema: fileSchema.extend({
      import_id: idSchema,
      scope: z.enum(SCOPES),
      consent_channels: z.array(z.enum(SEND_CHANNELS)).max(SEND_CHANNELS.length),
      consent_wording: z.string().max(1000),
      list: z.object({ id: idSchema, name: z.string().min(1).max(MAX_LIST_NAME_LENGTH) }).nullish(),
    }),
    handler: createLazyHandler(() => import('./importContacts.js'), 'importContacts'),
  }),
  applySuppressionRequest: defineCreateTrigger({
    document: `profiles/{profileId}/${SUPPRESSION_REQUESTS.name}/{id}`,
    handler: createLazyHandler(
      () => import('./applySuppressionRequest.js'),
      'applySuppressionRequest',
    ),
  }),
};
