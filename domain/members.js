import * as z from 'zod';
import { defineErrors } from './errors.js';
import { clientId, email, oneOf, requiredText, text, uuid } from './fields.js';
import { actionToManage, authorise, isOwner } from './permissions.js';

export const ROLES = ['owner', 'admin', 'user'];
export const INVITE_ROLES = ['admin', 'user'];
export const ROLE_LABELS = { owner: 'Owner', admin: 'Admin', user: 'User' };
export const INVITE_LIFETIME_DAYS = 7;
export const INVITE_MAILS_PER_DAY = { fromSender: 200, toAddress: 5 };
export const MEMBERSHIPS_PER_PERSON = 100;
export const INVITE_MAIL_PROBLEMS = ['delayed', 'refused'];
/** What stays on the work of someone who has deleted their account. */
export const ERASED_MEMBER = { userId: null, email: '', displayName: 'Former member' };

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
export const profileSchema = z.object({ displayName });
export const updateOrganisationSchema = z.object({ name: organisationName, timeZone }).partial();
/** For the app, which leaves the time zone to the server: Hermes refuses valid ones, such as America/Buenos_Aires. */
export const organisationFormSchema = updateOrganisationSchema.extend({ timeZone: requiredText('Time zone', 64).optional() });
export const deleteOrganisationSchema = z.object({ name: requiredText('Organisation name', 200) });
export const changeRoleSchema = z.object({ role: oneOf('Role', ROLES) });
export const removeMemberQuerySchema = z.object({ reassignTo: uuid('The person who takes over').optional() });

export const memberErrors = defineErrors({
  membershipAmbiguous: [400, 'You belong to several organisations. Name one of your memberships in the X-Member-Id header.'],
  membershipEnded: [403, 'You are not a member of this organisation.'],
  inviteOnly: [403, 'This server is invite-only. To create an organisation here, ask whoever runs it.'],
  storageFull: [
    413,
    ({ megabytes }) =>
      `This organisation has used its ${megabytes} MB of storage. Delete something for good, or ask whoever runs the server for more.`,
  ],
  tooManyOrganisations: [
    422,
    ({ limit }) => `One person can own ${limit} ${limit === 1 ? 'organisation' : 'organisations'} here. Delete or transfer one first.`,
  ],
  tooManyMemberships: [422, `One person can be in ${MEMBERSHIPS_PER_PERSON} organisations. Leave one first.`],
  alreadyMember: [422, 'Someone with this e-mail is already in the team.'],
  inviteClosed: [422, ({ status }) => `This invite is ${status}. Ask for a new one.`],
  inviteNotPending: [422, ({ status }) => `This invite was already ${status}.`],
  alreadyInvited: [422, 'This address already has a pending invite. Resend or cancel that one.'],
  ownerMustStay: [422, 'The owner cannot leave or be removed. Transfer ownership to another member first.'],
  ownerKeepsRole: [422, 'The owner cannot be demoted: an organisation always needs an owner to run it. Transfer ownership to another member first.'],
  tooManyMails: [429, ({ limit }) => `An organisation can send ${limit} mails a day here. Try again tomorrow.`],
  tooManyInvites: [429, `You can send ${INVITE_MAILS_PER_DAY.fromSender} invites a day. Try again tomorrow.`],
  tooManyInvitesToAddress: [429, `This address was sent ${INVITE_MAILS_PER_DAY.toAddress} invites today. They can sign in with it to accept.`],
});

const asTyped = (name) =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '') || name.trim();

/** Whether someone has typed an organisation's name, whatever their keyboard did to its case, spaces and punctuation. */
export const confirmsName = (typed, name) => asTyped(typed) === asTyped(name);

// There is always one owner, so these two guards also keep the last admin from going.

/** Throws the reason why `member` may not give `target` this role. */
export function authoriseRoleChange(member, target, role) {
  authorise(member, 'manageUsers');
  if (isOwner(target) && role !== 'owner') throw memberErrors.ownerKeepsRole();
  for (const concerned of [target.role, role]) authorise(member, actionToManage(concerned));
}

/** Throws the reason why `member` may not remove `target`. Anyone but the owner may remove themself. */
export function authoriseRemoval(member, target) {
  const isLeaving = member.id === target.id;
  if (!isLeaving) authorise(member, 'manageUsers');
  if (isOwner(target)) throw memberErrors.ownerMustStay();
  if (!isLeaving) authorise(member, actionToManage(target.role));
}
