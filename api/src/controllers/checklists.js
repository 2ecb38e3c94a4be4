import { addChecklistSchema, answerSchema, answersSchema, updateChecklistSchema } from '@teamcase/domain/checklists';
import { Checklist, ChecklistItem } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { answerItem, answerItems } from '../services/checklists/answers.js';
import { addChecklist, getChecklist, removeChecklist, shareChecklist } from '../services/checklists/checklists.js';

// Holds a full request of the longest answers, in any script.
const bodyLimit = 1024 * 1024;

export default [
  route('GET /cases/:id/checklist', { summary: "A case's checklist with its answers, or null", reply: Checklist.nullable() }, ({ params }) =>
    getChecklist(params.id)
  ),
  route(
    'POST /cases/:id/checklist',
    { summary: "Add a template's checklist", body: addChecklistSchema, status: 201, reply: Checklist },
    ({ member, params, body }) => addChecklist(member, params.id, body)
  ),
  route(
    'PATCH /cases/:id/checklist',
    { summary: 'Show or hide a checklist on shared pages', body: updateChecklistSchema, reply: Checklist },
    ({ member, params, body }) => shareChecklist(member, params.id, body)
  ),
  route('DELETE /cases/:id/checklist', { summary: 'Remove a checklist that has no answers' }, ({ member, params }) =>
    removeChecklist(member, params.id)
  ),
  route('POST /cases/:id/checklist/answers', { summary: 'Answer several items', body: answersSchema, bodyLimit }, ({ member, params, body }) =>
    answerItems(member, params.id, body)
  ),
  route(
    'PATCH /checklist-items/:id',
    { summary: 'Answer an item, or write its remark', body: answerSchema, reply: ChecklistItem },
    ({ member, params, body }) => answerItem(member, params.id, body)
  ),
];
