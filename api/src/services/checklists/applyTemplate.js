import { addDays, wallClock } from '@teamcase/domain/dates';
import { templateFolders } from '@teamcase/domain/templates';
import { Organisation } from '../../models/organisation.js';
import { copyChecklist } from './checklists.js';
import { allowRows } from '../common/allowances.js';
import { addFolders } from '../media/folders.js';
import { addTasks } from '../tasks/tasks.js';
import { chosenTemplate } from './templates.js';

/** Gives a new case copies of a template's folders, tasks and checklist. */
export async function applyTemplate(member, caseRecord, templateId) {
  const [template, { timeZone }] = await Promise.all([chosenTemplate(templateId), Organisation.get(member.orgId)]);
  await allowRows(template);
  const today = wallClock(timeZone, caseRecord.createdAt).date;
  const tasks = template.tasks.map(({ title, dueInDays, forOwner, internal = false }) => ({
    title,
    internal,
    dueDate: dueInDays === null ? null : addDays(today, dueInDays),
    assigneeMemberId: forOwner ? caseRecord.ownerMemberId : null,
  }));
  await addFolders(caseRecord.id, templateFolders(template));
  await addTasks(member, caseRecord, tasks);
  if (template.itemCount > 0) copyChecklist(member, caseRecord.id, template);
}
