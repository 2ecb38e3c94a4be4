import { isArchived } from '@teamcase/domain/cases';
import { authorise } from '@teamcase/domain/permissions';
import { rereadCase, settleCase, shiftTally } from '../../models/case.js';
import { readyMedia } from '../../models/mediaItem.js';
import { revokeLinksOfCases } from '../../models/shareLink.js';
import { setTasksPending, tasksOfCase } from '../../models/task.js';
import { announce } from '../common/changes.js';
import { requestPreviews } from '../media/previews.js';
import { freeFromLeavers } from '../tasks/taskRemoval.js';
import { moveToTrash } from '../trash/moveToTrash.js';
import { recordActivity } from './activity.js';
import { lockCase, presentCase } from './caseAccess.js';
import { changeCase, standInOwner } from './cases.js';

const announceTasks = (caseId) => announce({ type: 'task', id: caseId, caseId });

/** Moves any number of locked cases to the trash, each with all that it holds. The caller has checked permission. */
export function trashCases(member, cases) {
  revokeLinksOfCases(cases.map(({ id }) => id));
  for (const caseRecord of cases) {
    recordActivity(member, caseRecord.id, 'case_deleted');
    setTasksPending(caseRecord.id, false);
    settleCase(caseRecord.id);
    shiftTally(caseRecord, { from: caseRecord.status });
    announceTasks(caseRecord.id);
  }
  const entries = cases.map((record) => ({ record, name: record.title }));
  moveToTrash(member, 'case', entries);
}

export async function deleteCase(member, caseId) {
  const caseRecord = await lockCase(caseId);
  authorise(member, 'deleteCase', caseRecord);
  trashCases(member, [caseRecord]);
  return presentCase(caseRecord);
}

/** Nobody could hand its work over, or make its thumbnails, while it was in the trash. Its share links stay revoked. */
export async function reviveCase(member, caseRecord) {
  const { id, status } = caseRecord;
  shiftTally(caseRecord, { to: status });
  setTasksPending(id, !isArchived(caseRecord));
  recordActivity(member, id, 'case_restored');
  announceTasks(id);

  await freeFromLeavers(member, caseRecord, await tasksOfCase(id));
  const ownerMemberId = await standInOwner(member, caseRecord);
  if (ownerMemberId) await changeCase(member, await rereadCase(id), { ownerMemberId });
  for (const item of await readyMedia(id)) await requestPreviews(item);
}
