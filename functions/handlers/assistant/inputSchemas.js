import { uniq } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';
import { canDraft } from '../../domain/assistant/canDraft.js';
import {
  MAX_BODY_LENGTH,
  MAX_IDEA_LENGTH,
  MAX_SOURCE_LENGTH,
} from '../../domain/assistant/documentFields.js';
import { MAX_REPORT_COMMENT_LENGTH, REPORT_REASONS } from '../../domain/assistant/reports.js';
import { MAX_INSTRUCTION_LENGTH, REWRITES } from '../../domain/assistant/rewrites.js';
import { TEXT_KINDS } from '../../domain/assistant/textKinds.js';
import { CHANNELS } from '../../domain/channels/channels.js';
import {
  MAX_DETAIL_LENGTHS,
  MAX_SPEECH_MINUTES,
  REPLY_STANCES,
  TEXT_LENGTHS,
} from '../../domain/drafts/longForm.js';
import { SCOPES } from '../../domain/records/fields.js';
import { idSchema } from '../../server/callable.js';

const createTextSchema = (maxLength) => z.string().trim().max(maxLength);
const bodySchema = createTextSchema(MAX_BODY_LENGTH).min(1);
const kindSchema = z.enum(Object.keys(TEXT_KINDS)).default('post');
const sliderSchema = z.int().min(0).max(100);

const briefSchema = z.object({
  request_id: idSchema,
  kind: kindSchema,
  scope: z.enum(SCOPES).nullish(),
  tone: z.object({ tone_formal: sliderSchema, tone_combative: sliderSchema }).nullish(),
  event_id: idSchema.nullish(),
  source_text: createTextSchema(MAX_SOURCE_LENGTH).default(''),
  max_length: z.int().min(1).max(MAX_BODY_LENGTH).nullish(),
});

const detailsSchema = z
  .object({
    ...mapValues(MAX_DETAIL_LENGTHS, createTextSchema),
    minutes: z.int().min(1).max(MAX_SPEECH_MINUTES),
    stance: z.enum(REPLY_STANCES),
    length: z.enum(TEXT_LENGTHS),
  })
  .partial();

export const draftSchema = briefSchema
  .extend({
    idea: createTextSchema(MAX_IDEA_LENGTH).default(''),
    purpose: idSchema.nullish(),
    details: detailsSchema.default({}),
  })
  .refine(canDraft, 'idea is required, except for a reply with source_text');

export const rewriteSchema = briefSchema
  .extend({
    text: bodySchema,
    rewrite: z.enum(Object.keys(REWRITES)),
    instruction: createTextSchema(MAX_INSTRUCTION_LENGTH).optional(),
    language: z
      .string()
      .regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$/)
      .optional(),
  })
  .refine(
    ({ rewrite, instruction }) => (rewrite === 'custom') === Boolean(instruction),
    "instruction is required when rewrite is 'custom', and only then",
  )
  .refine(
    ({ rewrite, language }) => (rewrite === 'translate') === Boolean(language),
    "language is required when rewrite is 'translate', and only then",
  );

export const adaptSchema = briefSchema.extend({
  text: bodySchema,
  channels: z.array(z.enum(CHANNELS)).min(1).max(CHANNELS.length).transform(uniq),
  footer_length: z.int().min(0).max(MAX_BODY_LENGTH).default(0),
});

export const reportSchema = z.object({
  kind: kindSchema,
  text: bodySchema,
  reason: z.enum(REPORT_REASONS),
  comment: createTextSchema(MAX_REPORT_COMMENT_LENGTH).default(''),
});
