import { z } from 'zod';
import { normalizeCode } from '../../domain/auth/signInCode.js';
import { isValidEmail, normalizeEmail } from '../../domain/email.js';
import { defineCallable } from '../../server/callable.js';
import { CALLER_RATE_LIMIT } from './emailCodes.js';
import { sendSignInCode } from './sendSignInCode.js';
import { verifySignInCode } from './verifySignInCode.js';

const emailSchema = z.string().max(320).transform(normalizeEmail).refine(isValidEmail);

export const functions = {
  requestCode: defineCallable({
    access: 'public',
    rateLimit: CALLER_RATE_LIMIT,
    inputSchema: z.object({ email: emailSchema }),
    handler: sendSignInCode,
  }),
  verifyCode: defineCallable({
    access: 'public',
    rateLimit: CALLER_RATE_LIMIT,
    inputSchema: z.object({
      email: emailSchema,
      code: z.string().max(64).transform(normalizeCode),
    }),
    handler: verifySignInCode,
  }),
};

export const expiringCollections = ['sign_in_codes', 'rate_limits'];
