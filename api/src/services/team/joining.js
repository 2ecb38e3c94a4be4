import { randomUUID } from 'node:crypto';
import { errors } from '@teamcase/domain/errors';
import { MEMBERSHIPS_PER_PERSON, memberErrors } from '@teamcase/domain/members';
import { inOrganisation, now } from '../../db/scope.js';
import { invitesTo, membersById, organisationsById } from '../../models/acrossOrganisations.js';
import { Invite, inviteStatus } from '../../models/invite.js';
import { Member } from '../../models/member.js';
import { activeMembersOf, lockUser } from '../accounts/signUp.js';
import { announce } from '../common/changes.js';
import { closeInvite } from './invites.js';
import { lockTeam, withOrganisation } from './members.js';

const isPending = (invite) => inviteStatus(invite) === 'pending';

export async function pendingInvitesTo(user) {
  const invites = (await invitesTo(user.emailHash)).filter(isPending);
  const inviters = await membersById(invites.map(({ invitedBy }) => invitedBy));
  const organisations = await organisationsById(invites.map(({ orgId }) => orgId));
  // An organisation may have been deleted between these reads.
  return invites
    .filter(({ orgId }) => organisations.has(orgId))
    .map(({ id, role, expiresAt, orgId, invitedBy }) => ({
      id,
      role,
      expiresAt,
      organisationName: organisations.get(orgId).name,
      invitedByName: inviters.get(invitedBy).displayName,
    }));
}

async function withInvite(userId, inviteId, work) {
  const user = await lockUser(userId);
  const located = (await invitesTo(user.emailHash)).find(({ id }) => id === inviteId);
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
    // A member whose address was changed can find an invite waiting there. It must not alter their role.
    if (known?.active) return withOrganisation(known);
    if ((await activeMembersOf(userId)).length >= MEMBERSHIPS_PER_PERSON) throw memberErrors.tooManyMemberships();
    const joining = { userId, email: invite.email, displayName, role: invite.role, active: true, joinedAt: now() };
    const member = known ? Member.update(known, joining) : Member.insert({ id: randomUUID(), ...joining });
    announce({ type: 'member', id: member.id });
    return withOrganisation(member);
  });
