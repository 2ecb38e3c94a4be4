import { OPEN_CASE_STATUSES } from '@teamcase/domain/cases';
import { errors, invalidField } from '@teamcase/domain/errors';
import { authoriseRemoval, authoriseRoleChange } from '@teamcase/domain/members';
import { DeviceToken } from '../models/deviceToken.js';
import { Member } from '../models/member.js';
import { countOpenWork, lockOpenWork } from '../models/openWork.js';
import { Organisation } from '../models/organisation.js';
import { changeCase } from './cases.js';
import { announce } from './changes.js';
import { cancelInvitesBeyondRole } from './invites.js';
import { lockTeamAs, requireActiveMember } from './members.js';
import { notifyOfHandover } from './notify.js';
import { revokeLinksOf } from './shareLinks.js';
import { changeTask } from './tasks.js';

async function getActiveMember(memberId, options) {
  const member = await Member.get(memberId, options);
  if (!member.active) throw errors.notFound();
  return member;
}

async function saveMember(member) {
  Member.save(member);
  announce({ type: 'member', id: member.id });
  await cancelInvitesBeyondRole(member);
  return member;
}

export const updateProfile = async (caller, { displayName }) => saveMember({ ...(await lockTeamAs(caller)), displayName });

/** Making someone the owner transfers ownership, and the former owner becomes an admin. */
export async function changeRole(caller, memberId, { role }) {
  const member = await lockTeamAs(caller);
  const target = await getActiveMember(memberId);
  authoriseRoleChange(member, target, role);
  if (role === 'owner' && target.id !== member.id) {
    await saveMember({ ...member, role: 'admin' });
    Organisation.save({ ...(await Organisation.get(member.orgId)), ownerId: target.id });
    announce({ type: 'organisation', id: member.orgId });
  }
  return saveMember({ ...target, role });
}

export async function getOpenWork(memberId) {
  await getActiveMember(memberId);
  return countOpenWork(memberId);
}

const isUnfinished = ({ status, statusBeforeArchive }) => OPEN_CASE_STATUSES.includes(statusBeforeArchive ?? status);

// The changes are started together so that their statements share round trips. The receiver is told once, not once for each task.
async function handOverWork(member, leaver, receiverId) {
  const { cases, tasks } = await lockOpenWork(leaver.id);
  const casesById = new Map(cases.map((caseRecord) => [caseRecord.id, caseRecord]));
  const owned = cases.filter((caseRecord) => caseRecord.ownerMemberId === leaver.id && isUnfinished(caseRecord));
  await Promise.all(owned.map((caseRecord) => changeCase(member, caseRecord, { ownerMemberId: receiverId })));
  await Promise.all(tasks.map((task) => changeTask(member, casesById.get(task.caseId), task, { assigneeMemberId: receiverId }, { notify: false })));
  if (owned.length + tasks.length > 0) notifyOfHandover(member, leaver, receiverId);
  return { cases: owned.length, tasks: tasks.length };
}

/** Resolves to how many cases and tasks were handed over. */
export async function removeMember(caller, memberId, { reassignTo }) {
  const member = await lockTeamAs(caller);
  // Waits for those who are giving the leaver work at this moment, and makes later ones wait and be refused.
  const leaver = await getActiveMember(memberId, { lock: 'UPDATE' });
  authoriseRemoval(member, leaver);
  const receiverId = reassignTo ?? (leaver.id === member.id ? (await Organisation.get(member.orgId)).ownerId : member.id);
  if (receiverId === leaver.id) throw invalidField('reassignTo', 'Choose someone who is staying in the team.');
  await requireActiveMember('reassignTo', receiverId);

  const handedOver = await handOverWork(member, leaver, receiverId);
  await revokeLinksOf(member, leaver.id);
  await DeviceToken.destroy({ where: { memberId } });
  await saveMember({ ...leaver, active: false });
  return handedOver;
}
