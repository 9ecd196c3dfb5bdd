import { z } from 'zod';
import { PROFILE, ROLES } from '../../domain/profile/collections.js';
import { defineCallable } from '../../server/callable.js';
import { updateRole } from './updateRole.js';

const dateSchema = z.iso.date().nullable().optional();

export const functions = {
  updateRole: defineCallable({
    inputSchema: z.object({
      role: z.enum(ROLES),
      office: z.string().trim().min(1).max(PROFILE.fields.office.maxSize).optional(),
      election_date: dateSchema,
      term_start_date: dateSchema,
      term_end_date: dateSchema,
    }),
    handler: updateRole,
  }),
};
