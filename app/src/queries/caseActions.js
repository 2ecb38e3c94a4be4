import { http } from '../services/network/http';
import { useConfirmed } from './confirmed';
import { createRecord, showResult } from './records';

export function useCaseActions() {
  const { put, remove } = useConfirmed();
  return {
    create: (id, { templateId, ...values }) => showResult(createRecord('/cases', `/cases/${id}`, { id, values, extra: { templateId } }), put.case),
    update: ({ id, version }, changes) => showResult(http.patch(`/cases/${id}`, { ...changes, version }), put.case),
    restore: ({ id }) => showResult(http.post(`/cases/${id}/restore`), put.case),
    remove: (record) => http.delete(`/cases/${record.id}`).then(() => remove.case(record)),
  };
}
