import * as z from 'zod';
import { defineErrors } from './errors.js';
import { clientId, email, oneOf, requiredText, text } from './fields.js';

export const ROLES = ['owner', 'admin', 'user'];
export const INVITE_ROLES = ['admin', 'user'];
export const ROLE_LABELS = { owner: 'Owner', admin: 'Admin', user: 'User' };
export const INVITE_LIFETIME_DAYS = 7;

function isTimeZone(name) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

export const displayName = requiredText('Your name', 60);
export const organisationName = text('Organisation name', 60).min(2, 'Organisation name must be 2 to 60 characters.');
export const timeZone = requiredText('Time zone', 64).refine(isTimeZone, 'Time zone must be a name such as Europe/Paris.');

export const createOrganisationSchema = z.object({ id: clientId, name: organisationName, displayName, timeZone });
export const createInviteSchema = z.object({ id: clientId, email, role: oneOf('Role', INVITE_ROLES) });
export const acceptInviteSchema = z.object({ displayName });

export const memberErrors = defineErrors({
  membershipAmbiguous: [400, 'You belong to several organisations. Name one of your memberships in the X-Member-Id header.'],
  membershipEnded: [403, 'You are not a member of this organisation.'],
  alreadyMember: [422, 'Someone with this e-mail is already in the team.'],
  inviteClosed: [422, ({ status }) => `This invite is ${status}. Ask for a new one.`],
});
