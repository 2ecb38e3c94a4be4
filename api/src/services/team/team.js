import { randomUUID } from 'node:crypto';
import { errors, invalidField } from '@teamcase/domain/errors';
import { authoriseRemoval, authoriseRoleChange } from '@teamcase/domain/members';
import { appendActivities } from '../../models/activityEntry.js';
import { touchCase } from '../../models/case.js';
import { DeviceToken } from '../../models/deviceToken.js';
import { Member } from '../../models/member.js';
import { countOpenWork, lockOpenWork, moveOpenWork } from '../../models/openWork.js';
import { Organisation } from '../../models/organisation.js';
import { announce } from '../common/changes.js';
import { cancelInvitesBeyondRole } from './invites.js';
import { lockTeamAs, requireActiveMember } from './members.js';
import { notifyOfHandover } from '../notifications/occasions.js';
import { revokeLinksOf } from '../handover/shareLinks.js';
import { handOverSchedules } from '../schedules/schedules.js';

async function getActiveMember(memberId) {
  const member = await Member.get(memberId);
  if (!member.active) throw errors.notFound();
  return member;
}

export async function changeMember(before, values) {
  const member = Member.update(before, values);
  announce({ type: 'member', id: member.id });
  await cancelInvitesBeyondRole(member);
  return member;
}

export const updateProfile = async (caller, { displayName }) => changeMember(await lockTeamAs(caller), { displayName });

/** Making someone the owner transfers ownership, and the former owner becomes an admin. */
export async function changeRole(caller, memberId, { role }) {
  const member = await lockTeamAs(caller);
  const target = await getActiveMember(memberId);
  authoriseRoleChange(member, target, role);
  if (role === 'owner' && target.id !== member.id) {
    await changeMember(member, { role: 'admin' });
    Organisation.update(await Organisation.get(member.orgId), { ownerId: target.id });
    announce({ type: 'organisation', id: member.orgId });
  }
  return changeMember(target, { role });
}

export async function getOpenWork(memberId) {
  await getActiveMember(memberId);
  return countOpenWork(memberId);
}

// In bulk, because with `changeTask` for each of thousands of tasks everyone else would wait for seconds. The receiver is told once.
async function handOverWork(member, leaver, receiverId) {
  const { caseIds, tasks } = await moveOpenWork(leaver.id, receiverId);
  const moved = { from: leaver.id, to: receiverId };
  const entry = (caseId, type, payload) => ({ id: randomUUID(), caseId, type, payload });
  const entries = [
    ...caseIds.map((caseId) => entry(caseId, 'owner_changed', { changes: { ownerMemberId: moved } })),
    ...tasks.map(({ id, caseId, title }) => entry(caseId, 'task_assigned', { taskId: id, subject: title, changes: { assigneeMemberId: moved } })),
  ];
  appendActivities(member.id, entries);
  for (const { caseId } of tasks) touchCase(caseId, { tasksChanged: true });
  for (const caseId of new Set(entries.map((logged) => logged.caseId))) {
    for (const type of ['case', 'task', 'activity']) announce({ type, id: caseId, caseId });
  }
  if (entries.length > 0) notifyOfHandover(member, leaver, receiverId);
  return { cases: caseIds.length, tasks: tasks.length };
}

/** Ends a membership, in the name of `member` and with the team locked. */
export async function retireMember(member, leaver, receiverId) {
  // Locking the leaver waits for those who are giving them work at this moment, and makes later ones wait and be refused. They lock a
  // case before a member, so doing the same here keeps deadlocks rare.
  await lockOpenWork(leaver.id);
  await Member.get(leaver.id, { lock: 'UPDATE' });
  const handedOver = await handOverWork(member, leaver, receiverId);
  await handOverSchedules(leaver.id, receiverId);
  await revokeLinksOf(member, leaver.id);
  await DeviceToken.destroy({ where: { memberId: leaver.id } });
  await changeMember(leaver, { active: false });
  return handedOver;
}

/** Resolves to how many cases and tasks were handed over. */
export async function removeMember(caller, memberId, { reassignTo }) {
  const member = await lockTeamAs(caller);
  const leaver = await getActiveMember(memberId);
  authoriseRemoval(member, leaver);
  const receiverId = reassignTo ?? (leaver.id === member.id ? (await Organisation.get(member.orgId)).ownerId : member.id);
  if (receiverId === leaver.id) throw invalidField('reassignTo', 'Choose someone who is staying in the team.');
  await requireActiveMember('reassignTo', receiverId);
  return retireMember(member, leaver, receiverId);
}
