import { READING_MS } from '../../imports/timeouts';

// The server answers a repeat of either with the import as it stands.
export const runImport = {
  name: 'runImport',
  describe: () => 'Start an import',
  send: ({ api, id, choices }) => api.post(`/imports/${id}/run`, choices, { timeout: READING_MS }),
};

export const undoImport = {
  name: 'undoImport',
  describe: () => 'Undo an import',
  send: ({ api, id }) => api.post(`/imports/${id}/undo`),
};
