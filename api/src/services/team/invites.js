// The inviting side. Answering an invite is in joining.js.
import { randomUUID } from 'node:crypto';
import { INVITE_LIFETIME_DAYS, memberErrors } from '@teamcase/domain/members';
import { actionToManage, authorise, can } from '@teamcase/domain/permissions';
import { Op } from 'sequelize';
import { hashEmail } from '../../crypto/masterKey.js';
import { now } from '../../db/scope.js';
import { Invite, inviteStatus } from '../../models/invite.js';
import { announce } from '../common/changes.js';
import { queueInviteMail } from './inviteMail.js';
import { listMembers, lockTeamAs } from './members.js';

const DAY_MS = 24 * 3600_000;
const EXPIRED_LISTED_DAYS = 30;

const inDays = (days) => new Date(now().getTime() + days * DAY_MS);

function present(invite) {
  const { id, orgId, email, role, invitedBy, mailProblem, createdAt, expiresAt } = invite;
  return { id, orgId, email, role, invitedBy, status: inviteStatus(invite), mailProblem, createdAt, expiresAt };
}

export function closeInvite(invite, status) {
  announce({ type: 'invite', id: invite.id });
  return present(Invite.update(invite, { status }));
}

/** The unanswered ones. Those that expired lately are included, so that they can be sent again. */
export async function listInvites() {
  const where = { status: 'pending', expiresAt: { [Op.gt]: inDays(-EXPIRED_LISTED_DAYS) } };
  return (await Invite.findAll({ where, order: ['createdAt', 'id'] })).map(present);
}

async function send(member, invite) {
  announce({ type: 'invite', id: invite.id });
  await queueInviteMail(member, invite);
  return present(invite);
}

export async function createInvite(caller, { id = randomUUID(), email, role }) {
  const member = await lockTeamAs(caller);
  authorise(member, actionToManage(role));
  const repeated = await Invite.find(id);
  if (repeated) return present(repeated);
  if ((await listMembers()).some((other) => other.active && other.email === email)) throw memberErrors.alreadyMember();

  const emailHash = hashEmail(email);
  const earlier = await Invite.findOne({ where: { status: 'pending', emailHash } });
  if (earlier && inviteStatus(earlier) === 'pending') throw memberErrors.alreadyInvited();
  if (earlier) closeInvite(earlier, 'expired');

  const lifetime = { createdAt: now(), expiresAt: inDays(INVITE_LIFETIME_DAYS) };
  return send(member, Invite.insert({ id, email, emailHash, role, invitedBy: member.id, status: 'pending', ...lifetime }));
}

async function lockInvite(caller, inviteId) {
  const member = await lockTeamAs(caller);
  const invite = await Invite.get(inviteId);
  authorise(member, actionToManage(invite.role));
  return [member, invite];
}

/** Mails it again, in the caller's name and with a new lifetime. */
export async function resendInvite(caller, inviteId) {
  const [member, invite] = await lockInvite(caller, inviteId);
  if (invite.status !== 'pending') throw memberErrors.inviteNotPending(invite);
  return send(member, Invite.update(invite, { invitedBy: member.id, mailProblem: null, expiresAt: inDays(INVITE_LIFETIME_DAYS) }));
}

export async function cancelInvite(caller, inviteId) {
  const [, invite] = await lockInvite(caller, inviteId);
  if (!['pending', 'cancelled'].includes(invite.status)) throw memberErrors.inviteNotPending(invite);
  return closeInvite(invite, 'cancelled');
}

/** Cancels a member's invites that they could no longer send, so that nobody keeps a way back in through a second address. */
export async function cancelInvitesBeyondRole(member) {
  for (const invite of await Invite.findAll({ where: { status: 'pending', invitedBy: member.id } })) {
    if (!member.active || !can(member, actionToManage(invite.role))) closeInvite(invite, 'cancelled');
  }
}
