import * as z from 'zod';
import { defineErrors } from './errors.js';
import { email, requiredText } from './fields.js';
import { tidyCode } from './typedText.js';

const CODE_MESSAGE = 'Enter the 6-digit code from the e-mail.';

const code = z
  .string(CODE_MESSAGE)
  .overwrite(tidyCode)
  .regex(/^\d{6}$/, CODE_MESSAGE);

export const requestCodeSchema = z.object({ email });
export const verifyCodeSchema = z.object({ email, code });

/** Either `email` and `code`, or a magic link's `token`. */
export const verifySchema = z
  .object({ email: email.optional(), code: code.optional(), token: requiredText('Token', 200).optional() })
  .refine((body) => body.token || body.email, { path: ['email'], error: 'E-mail is required.' })
  .refine((body) => body.token || body.code, { path: ['code'], error: CODE_MESSAGE });

export const refreshSchema = z.object({ refreshToken: requiredText('Refresh token', 200).optional() });

/** The person's own address, typed to confirm. */
export const deleteAccountSchema = z.object({ email });

export const accountErrors = defineErrors({
  wrongCode: [401, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  codesLocked: [401, 'Too many wrong codes were entered for this address today. Use the link in the e-mail instead.'],
  linkExpired: [401, 'This sign-in link has expired or was already used. Ask for a new one.'],
  sessionEnded: [401, 'Your session has ended. Sign in again.'],
  addressExpired: [403, 'This address has expired or is not valid. Open it again from the app.'],
  stillOwner: [422, ({ names }) => `You own ${names.join(' and ')}. First transfer ownership in Team, or delete the organisation in Settings.`],
  tooManyCodes: [429, 'Several codes were requested for this address. Use the code or the link in the newest e-mail.'],
  tooManyCodesFromNetwork: [
    429,
    'Too many codes were requested from your network. If you are in a team here, or invited, use the newest e-mail. Otherwise try again in 15 minutes.',
  ],
});
