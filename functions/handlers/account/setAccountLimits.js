import { z } from 'zod';
import { normalizeEmail } from '../../domain/email.js';
import { buildUpdateData, getProfileReference } from '../../server/records.js';

const limitSchema = z
  .string()
  .regex(/^\d{1,9}$/, 'must be a whole number')
  .transform(Number);
const limitsSchema = z
  .strictObject({
    ai_credits_limit: limitSchema,
    daily_email_limit: limitSchema,
    daily_sms_limit: limitSchema,
    sms_sender_number: z.e164(),
  })
  .partial();

/** For the operator. `values` maps profile fields to command-line strings; returns what was set. */
export async function setAccountLimits({ auth, firestore, clock }, email, values) {
  const { data: limits, error } = limitsSchema.safeParse(values);
  if (error) throw new Error(z.prettifyError(error));
  const { uid } = await auth.getUserByEmail(normalizeEmail(email));
  await getProfileReference(firestore, uid).update(buildUpdateData(clock.now(), limits));
  return limits;
}
