import { randomUUID } from 'node:crypto';
import { checklistErrors, isTouched } from '@teamcase/domain/checklists';
import { errors, invalidField } from '@teamcase/domain/errors';
import { authorise } from '@teamcase/domain/permissions';
import { Case } from '../../models/case.js';
import { Checklist, ChecklistItem, checklistOfCase, itemsOfCase, recountUnanswered } from '../../models/checklist.js';
import { markContents } from '../../models/internalMarks.js';
import { recordActivity } from '../cases/activity.js';
import { findRepeat, lockCase } from '../cases/caseAccess.js';
import { allowRows } from '../common/allowances.js';
import { announce } from '../common/changes.js';
import { requireUnsignedChecklist } from './signatureLocks.js';
import { chosenTemplate } from './templates.js';

export const announceChecklist = (caseId) => announce({ type: 'checklist', id: caseId, caseId });

export const presentItem = ({ orgId, caseId, section, position, ...item }) => item;

function presentChecklist({ sectionTitles, ...checklist }, items) {
  const sections = sectionTitles.map((title) => ({ title, items: [] }));
  for (const item of items) sections[item.section].items.push(presentItem(item));
  return { ...checklist, sections };
}

/** The case's checklist with its answers, or null. */
export async function getChecklist(caseId) {
  const [, checklist, items] = await Promise.all([Case.get(caseId), checklistOfCase(caseId), itemsOfCase(caseId)]);
  return checklist ? presentChecklist(checklist, items) : null;
}

function logChecklist(member, { caseId, name }, type) {
  recordActivity(member, caseId, type, { subject: name });
  announceChecklist(caseId);
}

/** Gives a locked case its own copy of a template's checklist. The caller has checked permission. */
export function copyChecklist(member, caseId, template, id = randomUUID()) {
  const sections = template.sections.filter(({ items }) => items.length > 0);
  const checklist = Checklist.insert({ id, caseId, name: template.name, sectionTitles: sections.map(({ title }) => title), shared: false });
  const items = sections
    .flatMap((section, index) => section.items.map((item) => ({ ...item, section: index })))
    .map((item, position) => ChecklistItem.insert({ ...item, id: randomUUID(), caseId, position }));
  recountUnanswered(caseId);
  logChecklist(member, checklist, 'checklist_added');
  return presentChecklist(checklist, items);
}

export async function addChecklist(member, caseId, { id, templateId }) {
  const [caseRecord, earlier, existing] = await Promise.all([lockCase(caseId), findRepeat(Checklist, id, caseId), checklistOfCase(caseId)]);
  if (earlier) return getChecklist(caseId);
  authorise(member, 'editCase', caseRecord);
  if (existing) throw checklistErrors.checklistExists();
  const template = await chosenTemplate(templateId);
  if (template.itemCount === 0) throw invalidField('templateId', 'This template has no checklist.');
  await allowRows(template);
  return copyChecklist(member, caseId, template, id);
}

async function lockChecklist(member, action, caseId) {
  const [caseRecord, checklist] = await Promise.all([lockCase(caseId), checklistOfCase(caseId)]);
  if (!checklist) throw errors.notFound();
  authorise(member, action, caseRecord);
  return checklist;
}

export async function shareChecklist(member, caseId, { shared }) {
  const checklist = await lockChecklist(member, 'shareCase', caseId);
  if (shared !== checklist.shared) logChecklist(member, Checklist.update(checklist, { shared }), shared ? 'checklist_shared' : 'checklist_unshared');
  return getChecklist(caseId);
}

/** For a checklist that was added by mistake. One with answers stays. */
export async function removeChecklist(member, caseId) {
  const checklist = await lockChecklist(member, 'editCase', caseId);
  await requireUnsignedChecklist(caseId);
  const items = await itemsOfCase(caseId);
  if (items.some(isTouched)) throw checklistErrors.checklistAnswered();
  if (!checklist.shared) {
    markContents(
      caseId,
      'checklistItemId',
      items.map(({ id }) => id)
    );
    for (const type of ['task', 'media']) announce({ type, id: caseId, caseId });
  }
  Checklist.remove(checklist.id);
  recountUnanswered(caseId);
  logChecklist(member, checklist, 'checklist_removed');
}
