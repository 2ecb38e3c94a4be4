import * as z from 'zod';
import { defineErrors } from './errors.js';
import { flag, oneOf, queryFlag, uuid } from './fields.js';

export const LINK_LIFETIMES = {
  '1h': { label: '1 hour', hours: 1 },
  '24h': { label: '24 hours', hours: 24 },
  '7d': { label: '7 days', hours: 7 * 24 },
  '30d': { label: '30 days', hours: 30 * 24 },
};

export const newShareLinkSchema = z.object({
  lifetime: oneOf('Lifetime', Object.keys(LINK_LIFETIMES)),
  includeMedia: flag('Include media').default(false),
  retryKey: uuid('Retry key').optional(),
});

export const linkPreviewSchema = z.object({ includeMedia: queryFlag('Include media').default(false) });

export const LINK_STATE_LABELS = { active: 'Active', expired: 'Expired', revoked: 'Revoked' };

export function linkState({ revokedAt, expiresAt }, now = new Date()) {
  if (revokedAt) return 'revoked';
  return new Date(expiresAt) > now ? 'active' : 'expired';
}

/** Who a report or ZIP is for. A client gets what a shared page with media shows. */
export const AUDIENCE_LABELS = { team: 'For the team', client: 'For a client' };
export const audienceSchema = z.object({ audience: oneOf('Audience', Object.keys(AUDIENCE_LABELS)).default('team') });

/** The media type of each format that a list is exported in. */
export const SHEET_TYPES = { xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', csv: 'text/csv' };

export const sharingErrors = defineErrors({
  linkUnavailable: [404, 'This link is no longer available'],
});
