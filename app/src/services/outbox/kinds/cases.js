import { CASE_FIELD_LABELS, CASE_STATUS_LABELS, createCaseSchema } from '@teamcase/domain/cases';
import { create, destroy, edit, unlessAlready } from '../requests';

const pathOf = ({ id }) => `/cases/${id}`;
const read = (attempt) => attempt.api.get(pathOf(attempt));
const editCase = (attempt) => edit(attempt, pathOf(attempt), { read: () => read(attempt) });
const show = ({ put }, record) => put.case(record);
const form = { offline: 'draft', schema: createCaseSchema.omit({ id: true }), labels: CASE_FIELD_LABELS, show };

export const createCase = {
  ...form,
  name: 'createCase',
  // One after the other, so that references follow the order in which the cases were written.
  lane: () => 'newCases',
  describe: () => 'New case',
  route: ({ id }) => ['CaseEditor', { draftId: id }],
  send: (attempt) => create(attempt, '/cases', pathOf(attempt)),
};

export const updateCase = {
  ...form,
  name: 'updateCase',
  describe: () => 'Changes to the case',
  route: ({ id }) => ['CaseEditor', { caseId: id }],
  preview: ({ id }) => ({ of: 'case', id }),
  send: editCase,
};

export const setCaseStatus = {
  name: 'setCaseStatus',
  offline: 'draft',
  describe: ({ values }) => `Change the status to ${CASE_STATUS_LABELS[values.status]}`,
  route: ({ id }) => ['CaseDetail', { caseId: id }],
  preview: ({ id, values }) => ({ of: 'case', id, set: values }),
  send: editCase,
  show,
};

export const archiveCase = { name: 'archiveCase', describe: () => 'Archive the case', send: editCase, show };

export const restoreCase = {
  name: 'restoreCase',
  describe: () => 'Restore the case',
  send: async (attempt) => (await unlessAlready(attempt.api.post(`${pathOf(attempt)}/restore`), 'case_not_archived')) ?? read(attempt),
  show,
};

export const deleteCase = {
  name: 'deleteCase',
  describe: () => 'Delete the case',
  send: (attempt) => destroy(attempt, pathOf(attempt)),
  show: ({ remove }, deleted, { id }) => remove.case({ ...deleted, id }),
};
