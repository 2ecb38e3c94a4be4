import { randomUUID } from 'node:crypto';
import { errors } from '@teamcase/domain/errors';
import { memberErrors } from '@teamcase/domain/members';
import { inOrganisation, now } from '../../db/scope.js';
import { User } from '../../models/accounts.js';
import { Invite, inviteStatus, locateInvites } from '../../models/invite.js';
import { Member } from '../../models/member.js';
import { Organisation } from '../../models/organisation.js';
import { announce } from '../common/changes.js';
import { closeInvite } from './invites.js';
import { lockTeam, withOrganisation } from './members.js';

const isPending = (invite) => inviteStatus(invite) === 'pending';

export async function pendingInvitesTo(user) {
  const invites = [];
  for (const { id, orgId } of (await locateInvites(user.emailHash)).filter(isPending)) {
    await inOrganisation(orgId, async () => {
      const { role, expiresAt, invitedBy } = await Invite.get(id);
      const [organisation, inviter] = await Promise.all([Organisation.get(orgId), Member.get(invitedBy)]);
      invites.push({ id, role, expiresAt, organisationName: organisation.name, invitedByName: inviter.displayName });
    });
  }
  return invites;
}

async function withInvite(userId, inviteId, work) {
  const user = await User.get(userId);
  const located = (await locateInvites(user.emailHash)).find(({ id }) => id === inviteId);
  if (!located) throw errors.notFound();
  return inOrganisation(located.orgId, async () => {
    lockTeam();
    return work(await Invite.get(inviteId));
  });
}

function answer(invite, status) {
  if (!isPending(invite)) throw memberErrors.inviteClosed({ status: inviteStatus(invite) });
  closeInvite(invite, status);
}

// Either answer may be repeated, since its reply may have been lost.

export const declineInvite = (userId, inviteId) =>
  withInvite(userId, inviteId, (invite) => {
    if (invite.status !== 'declined') answer(invite, 'declined');
  });

export const acceptInvite = (userId, inviteId, { displayName }) =>
  withInvite(userId, inviteId, async (invite) => {
    const known = await Member.findOne({ where: { userId } });
    if (known?.active && invite.status === 'accepted') return withOrganisation(known);
    answer(invite, 'accepted');
    const joining = { userId, email: invite.email, displayName, role: invite.role, active: true, joinedAt: now() };
    const member = known ? Member.update(known, joining) : Member.insert({ id: randomUUID(), ...joining });
    announce({ type: 'member', id: member.id });
    return withOrganisation(member);
  });
