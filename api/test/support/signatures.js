import { itemsOf } from '@teamcase/domain/checklists';
import { checklistStatement, tasksStatement } from '@teamcase/domain/signatures';

export const MARKUP = {
  width: 1000,
  height: 750,
  shapes: [
    { type: 'arrow', ink: 'red', points: [100, 100, 420, 340] },
    { type: 'circle', ink: 'yellow', points: [420, 300, 640, 480] },
    { type: 'text', ink: 'red', points: [530, 560], text: 'Crack, 4 cm' },
  ],
};

const SCRAWL = { width: 1000, height: 450, shapes: [{ type: 'line', ink: 'black', points: [100, 300, 250, 80, 330, 360, 520, 140, 900, 250] }] };

/** What a signer would now be shown. */
export async function statementOf(person, caseId) {
  const checklist = await person.get(`/cases/${caseId}/checklist`);
  if (!checklist) return tasksStatement(await person.get(`/cases/${caseId}/tasks`));
  return checklistStatement(checklist, itemsOf(checklist), await person.get(`/cases/${caseId}/media`));
}

/** Signs the case as it stands, unless `fields` hold another `statement`. */
export async function sign(person, caseId, fields) {
  const statement = fields?.statement ?? (await statementOf(person, caseId));
  return person.post(`/cases/${caseId}/signatures`, { name: 'Dana Reyes', role: 'customer', drawing: SCRAWL, statement, ...fields });
}
