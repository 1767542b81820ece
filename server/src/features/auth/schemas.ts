import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { instantSchema, normalizeTypedCode } from '../../http/schemas.js';
import { ROLES } from '../../records/member.js';
import { LANGUAGES } from '../../utils/languages.js';

/** Accepts a Korean mobile number as people type it, and outputs E.164. */
export const phoneSchema = z
  .string()
  .max(40)
  .overwrite(text => parsePhoneNumberFromString(normalizeTypedCode(text), 'KR')?.number ?? text)
  .refine(
    phone => /^\+8210\d{8}$/.test(phone),
    'Expected a Korean mobile number: 010 and 8 digits',
  );

const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });

export const sendCodeInputSchema = z
  .object({ phone: phoneSchema, language: languageSchema.optional() })
  .meta({ id: 'SendCodeInput' });

export const verifyCodeInputSchema = sendCodeInputSchema
  .extend({
    code: z
      .string()
      .overwrite(normalizeTypedCode)
      .regex(/^\d{6}$/, 'Expected 6 digits'),
  })
  .meta({ id: 'VerifyCodeInput' });

export const updateAccountInputSchema = z
  .object({ language: languageSchema })
  .meta({ id: 'UpdateAccountInput' });

export const membershipSchema = z
  .object({ siteId: z.uuid(), siteName: z.string(), role: z.enum(ROLES) })
  .meta({ id: 'Membership' });

export const accountSchema = z
  .object({
    user: z
      .object({
        id: z.uuid(),
        phone: z.string(),
        name: z.string(),
        language: languageSchema,
        createdAt: instantSchema,
      })
      .meta({ id: 'User' }),
    memberships: z.array(membershipSchema),
  })
  .meta({ id: 'Account' });

export const signInResultSchema = accountSchema
  .extend({ token: z.string() })
  .meta({ id: 'SignInResult' });

export type Account = z.infer<typeof accountSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
export type Membership = z.infer<typeof membershipSchema>;
