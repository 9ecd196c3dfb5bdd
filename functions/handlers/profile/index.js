import { z } from 'zod';
import {
  MAX_TOPIC_COUNT,
  MAX_TOPIC_LENGTH,
  PROFILE,
  ROLES,
} from '../../domain/profile/collections.js';
import { isValidTimeZone } from '../../domain/time.js';
import { defineCallable } from '../../server/callable.js';
import { createProfile } from './createProfile.js';

const createTextSchema = (name) => z.string().trim().min(1).max(PROFILE.fields[name].maxSize);
const dateSchema = z.iso.date().nullable().default(null);
const toneSchema = z.int().min(0).max(100);

export const functions = {
  createProfile: defineCallable({
    access: 'signed_in',
    inputSchema: z.object({
      role: z.enum(ROLES),
      display_name: createTextSchema('display_name'),
      office: createTextSchema('office'),
      region: createTextSchema('region'),
      country: z.string().regex(/^[A-Z]{2}$/),
      language: createTextSchema('language'),
      time_zone: createTextSchema('time_zone').refine(isValidTimeZone),
      election_date: dateSchema,
      term_start_date: dateSchema,
      term_end_date: dateSchema,
      topics: z.array(z.string().trim().min(1).max(MAX_TOPIC_LENGTH)).max(MAX_TOPIC_COUNT),
      tone_formal: toneSchema,
      tone_combative: toneSchema,
    }),
    handler: createProfile,
  }),
};
