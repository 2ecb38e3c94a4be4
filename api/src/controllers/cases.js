import { caseCheckSchema, caseFilterSchema, caseListQuerySchema, createCaseSchema, updateCaseSchema } from '@teamcase/domain/cases';
import { pageQuerySchema } from '@teamcase/domain/fields';
import { ActivityEntry, Case, CaseCounts, MissingCases } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { listActivity } from '../services/cases/activity.js';
import { countCasesByStatus, listCases } from '../services/cases/caseList.js';
import { deleteCase } from '../services/cases/caseRemoval.js';
import { createCase, findMissingCases, getCase, restoreCase, updateCase } from '../services/cases/cases.js';

export default [
  route('GET /cases', { summary: 'List, filter and search cases', query: caseListQuerySchema, paged: true, reply: Case }, ({ member, query }) =>
    listCases(member, query)
  ),
  route(
    'GET /cases/counts',
    { summary: 'Count cases by status', query: caseFilterSchema.omit({ status: true, archived: true, sort: true }), reply: CaseCounts },
    ({ member, query }) => countCasesByStatus(member, query)
  ),
  route('POST /cases/missing', { summary: 'Find which of some cases no longer exist', body: caseCheckSchema, reply: MissingCases }, ({ body }) =>
    findMissingCases(body.ids)
  ),
  route('POST /cases', { summary: 'Create a case', body: createCaseSchema, status: 201, reply: Case }, ({ member, body }) =>
    createCase(member, body)
  ),
  route('GET /cases/:id', { summary: 'Read a case', reply: Case }, ({ params }) => getCase(params.id)),
  route(
    'PATCH /cases/:id',
    { summary: 'Edit a case, change its status or archive it', body: updateCaseSchema, reply: Case },
    ({ member, params, body }) => updateCase(member, params.id, body)
  ),
  route('POST /cases/:id/restore', { summary: 'Restore an archived case', reply: Case }, ({ member, params }) => restoreCase(member, params.id)),
  route('DELETE /cases/:id', { summary: 'Move a case and all that it holds to the trash', reply: Case }, ({ member, params }) =>
    deleteCase(member, params.id)
  ),
  route(
    'GET /cases/:id/activity',
    { summary: "A case's activity, newest first", query: pageQuerySchema, paged: true, reply: ActivityEntry },
    ({ params, query }) => listActivity(params.id, query)
  ),
];
