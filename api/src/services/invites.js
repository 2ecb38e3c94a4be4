import { randomUUID } from 'node:crypto';
import { errors } from '@teamcase/domain/errors';
import { INVITE_LIFETIME_DAYS, memberErrors } from '@teamcase/domain/members';
import { actionToManage, authorise } from '@teamcase/domain/permissions';
import { hashEmail } from '../crypto/masterKey.js';
import { inOrganisation, now } from '../db/scope.js';
import { User } from '../models/accounts.js';
import { Invite, locateInvites } from '../models/invite.js';
import { Member } from '../models/member.js';
import { Organisation } from '../models/organisation.js';
import { announce } from './changes.js';
import { listMembers, withOrganisation } from './members.js';

const statusOf = ({ status, expiresAt }) => (status === 'pending' && expiresAt <= now() ? 'expired' : status);

function present(invite) {
  const { id, orgId, email, role, invitedBy, createdAt, expiresAt } = invite;
  return { id, orgId, email, role, invitedBy, status: statusOf(invite), createdAt, expiresAt };
}

export async function createInvite(member, { id = randomUUID(), email, role }) {
  authorise(member, actionToManage(role));
  if ((await listMembers()).some((other) => other.active && other.email === email)) throw memberErrors.alreadyMember();
  const expiresAt = new Date(now().getTime() + INVITE_LIFETIME_DAYS * 24 * 3600_000);
  announce({ type: 'invite', id });
  return present(
    Invite.insert({ id, email, emailHash: hashEmail(email), role, invitedBy: member.id, status: 'pending', createdAt: now(), expiresAt })
  );
}

export async function pendingInvitesTo(user) {
  const invites = [];
  for (const { id, orgId } of (await locateInvites(user.emailHash)).filter((invite) => statusOf(invite) === 'pending')) {
    await inOrganisation(orgId, async () => {
      const { role, expiresAt, invitedBy } = await Invite.get(id);
      const [organisation, inviter] = await Promise.all([Organisation.get(orgId), Member.get(invitedBy)]);
      invites.push({ id, role, expiresAt, organisationName: organisation.name, invitedByName: inviter.displayName });
    });
  }
  return invites;
}

async function answerInvite(userId, inviteId, status, then) {
  const user = await User.get(userId);
  const located = (await locateInvites(user.emailHash)).find(({ id }) => id === inviteId);
  if (!located) throw errors.notFound();
  return inOrganisation(located.orgId, async () => {
    const invite = await Invite.get(inviteId, { lock: 'UPDATE' });
    if (statusOf(invite) !== 'pending') throw memberErrors.inviteClosed({ status: statusOf(invite) });
    Invite.save({ ...invite, status });
    announce({ type: 'invite', id: inviteId });
    return then?.(invite);
  });
}

export const declineInvite = (userId, inviteId) => answerInvite(userId, inviteId, 'declined');

export const acceptInvite = (userId, inviteId, { displayName }) =>
  answerInvite(userId, inviteId, 'accepted', async ({ email, role }) => {
    const former = await Member.findOne({ where: { userId } });
    if (former?.active) throw memberErrors.alreadyMember();
    const joining = { userId, email, displayName, role, active: true, joinedAt: now() };
    const member = former ? Member.save({ ...former, ...joining }) : Member.insert({ id: randomUUID(), ...joining });
    announce({ type: 'member', id: member.id });
    return withOrganisation(member);
  });
