import * as z from 'zod';
import { defineErrors } from './errors.js';
import { oneOf } from './fields.js';
import { audienceSchema } from './sharing.js';

export const reportSchema = audienceSchema.extend({ format: oneOf('Format', ['html', 'pdf']).default('html') });

/** `width` and `height` are what a logo is fitted into. */
export const LOGO_LIMITS = { bytes: 4 * 2 ** 20, width: 720, height: 240 };

export const logoSchema = z.object({ image: z.base64('Image must be the bytes of a picture, in Base64.') });

export const reportErrors = defineErrors({
  reportTooLarge: [422, 'This case is too large for one PDF. Open its report as a web page instead.'],
  logoTooLarge: [413, `A logo can be at most ${LOGO_LIMITS.bytes / 2 ** 20} MB.`],
  logoUnreadable: [415, 'This file could not be read as a logo. Choose a PNG, JPEG, WebP or SVG picture.'],
});
