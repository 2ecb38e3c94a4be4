import { destroy, unlessAlready } from '../requests';

const RECORD_PATHS = { case: '/cases', task: '/tasks', media: '/media', note: '/notes' };

// The trash is among the lists that this fetches again.
const show = ({ refresh }, _result, { caseId }) => void refresh.cases(caseId ? [caseId] : []);

/** Its input is `{ type, id, caseId, subject }`. It names the record, since the reply to its deletion may have been lost. */
export const restoreDeleted = {
  name: 'restoreDeleted',
  describe: ({ subject }) => (subject ? `Restore “${subject}”` : 'Restore a note'),
  async send({ api, type, id }) {
    const entry = (await api.get('/trash', { recordId: id })).find((found) => found.type === type);
    const restored = entry && (await unlessAlready(api.post(`/trash/${entry.id}/restore`), 'not_found'));
    // With no entry, either an earlier try or a colleague has brought it back, or it is gone and this is refused.
    return restored ?? api.get(`${RECORD_PATHS[type]}/${id}`);
  },
  show,
};

export const deleteForGood = {
  name: 'deleteForGood',
  describe: ({ subject }) => `Delete “${subject}” for good`,
  send: (attempt) => destroy(attempt, `/trash/${attempt.id}`),
  show,
};

export const emptyTrash = {
  name: 'emptyTrash',
  describe: () => 'Empty the trash',
  send: ({ api, until }) => api.delete('/trash', { until }),
  show,
};
