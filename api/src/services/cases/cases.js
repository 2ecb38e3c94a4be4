import { randomUUID } from 'node:crypto';
import { diff } from '@teamcase/domain/activity';
import { caseErrors, isArchived, OPEN_CASE_STATUSES } from '@teamcase/domain/cases';
import { authorise, isAdmin } from '@teamcase/domain/permissions';
import { firstTaskOf } from '@teamcase/domain/tasks';
import { now } from '../../db/scope.js';
import { Case, lockNextRefNumber, missingCaseIds, rereadCase, shiftTally } from '../../models/case.js';
import { siteIdOf } from '../../models/caseFacts.js';
import { Organisation } from '../../models/organisation.js';
import { setTasksPending } from '../../models/task.js';
import { entriesOfEdit, recordActivities, recordActivity } from './activity.js';
import { applyTemplate } from '../checklists/applyTemplate.js';
import { lockCase, presentCase, requireVersion } from './caseAccess.js';
import { announce } from '../common/changes.js';
import { addTasks } from '../tasks/tasks.js';
import { isActiveMember, notInTeam, requireActiveMember } from '../team/members.js';
import { notifyOfCase } from '../notifications/occasions.js';

const ACTIVITY = { ownTypes: { ownerMemberId: 'owner_changed', status: 'status_changed' }, restType: 'case_updated' };

export const getCase = async (caseId) => presentCase(await Case.get(caseId));

export const findMissingCases = async (ids) => ({ ids: await missingCaseIds(ids) });

export async function createCase(member, { id = randomUUID(), ownerMemberId = member.id, templateId, dueDate, ...fields }) {
  // Asked together, since other creators wait for as long as this takes.
  const [refNumber, earlier, hasValidOwner] = await Promise.all([lockNextRefNumber(), Case.find(id), isActiveMember(ownerMemberId)]);
  if (earlier) return presentCase(earlier);
  if (!hasValidOwner) throw notInTeam('ownerMemberId');

  const facts = { siteId: siteIdOf(fields.locationText), closedAt: fields.status === 'closed' ? now() : null };
  const caseRecord = Case.insert({ ...facts, ...fields, id, refNumber, ownerMemberId, createdBy: member.id, createdAt: now(), updatedAt: now() });
  notifyOfCase(member, caseRecord);
  shiftTally(caseRecord, { to: caseRecord.status });
  recordActivity(member, id, 'case_created', { subject: caseRecord.title });
  if (!templateId && !dueDate) return presentCase(caseRecord);
  if (dueDate) await addTasks(member, caseRecord, [firstTaskOf(caseRecord, dueDate)]);
  if (templateId) await applyTemplate(member, caseRecord, templateId);
  return presentCase(await rereadCase(id));
}

/** A closed case keeps the name of someone who has left. Once open again, it needs an owner who is here. */
export async function standInOwner(member, { status, ownerMemberId }) {
  if (!OPEN_CASE_STATUSES.includes(status) || (await isActiveMember(ownerMemberId))) return undefined;
  // A user who holds a task in it must not gain an owner's rights that way.
  return isAdmin(member) ? member.id : (await Organisation.get(member.orgId)).ownerId;
}

function closedAtAfter(before, values) {
  if (isArchived(before) || isArchived(values)) return before.closedAt;
  return values.status === 'closed' ? now() : null;
}

/** Stores an edit to a locked case, with all that follows from it. The caller has checked permission and version. */
export async function changeCase(member, before, values) {
  const changes = diff(before, values);
  if (changes.ownerMemberId) await requireActiveMember('ownerMemberId', values.ownerMemberId);
  const ownerMemberId = changes.status && (await standInOwner(member, { ...before, ...values }));
  if (ownerMemberId) return changeCase(member, before, { ...values, ownerMemberId });

  const after = Case.update(before, {
    ...values,
    ...(changes.status && { statusBeforeArchive: isArchived(values) ? before.status : null, closedAt: closedAtAfter(before, values) }),
    ...(changes.locationText && { siteId: siteIdOf(values.locationText) }),
    version: before.version + 1,
    updatedAt: new Date(Math.max(before.updatedAt, now())),
  });
  if (changes.status) {
    shiftTally(after, changes.status);
    if (isArchived(before) || isArchived(after)) {
      setTasksPending(after.id, !isArchived(after));
      announce({ type: 'task', id: after.id, caseId: after.id });
    }
  }
  recordActivities(member, after.id, entriesOfEdit(changes, ACTIVITY));
  notifyOfCase(member, after, before);
  announce({ type: 'case', id: after.id, caseId: after.id });
  return after;
}

export async function updateCase(member, caseId, { version, ...values }) {
  const before = await lockCase(caseId);
  authorise(member, 'editCase', before);
  requireVersion(before, version, presentCase);
  if (values.ownerMemberId && values.ownerMemberId !== before.ownerMemberId) authorise(member, 'changeCaseOwner', before);
  if (isArchived(values)) authorise(member, 'archiveCase', before);
  return presentCase(await changeCase(member, before, values));
}

export async function restoreCase(member, caseId) {
  const before = await lockCase(caseId);
  authorise(member, 'restoreCase', before);
  if (!isArchived(before)) throw caseErrors.caseNotArchived();
  return presentCase(await changeCase(member, before, { status: before.statusBeforeArchive }));
}
