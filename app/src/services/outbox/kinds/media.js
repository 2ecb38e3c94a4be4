import { folderSchema, mediaChangesSchema } from '@teamcase/domain/media';
import { withoutAddresses } from '../../media/signedAddresses';
import { differing } from '../edits';

export const captionMedia = {
  name: 'captionMedia',
  offline: 'draft',
  schema: mediaChangesSchema,
  labels: { caption: 'Caption' },
  keepsBefore: true,
  describe: ({ subject }) => `Caption of ${subject}`,
  route: ({ id, caseId }) => ['MediaViewer', { caseId, mediaId: id, open: 'caption' }],
  send: ({ api, id, values }) => api.patch(`/media/${id}`, values),
  show: ({ put }, item) => put.media(withoutAddresses(item)),
};

const folderForm = {
  offline: 'draft',
  schema: folderSchema,
  labels: { name: 'Name' },
  route: ({ caseId }) => ['CaseDetail', { caseId, tab: 'media' }],
  show: ({ put }, folder, { caseId }) => put.folder({ ...folder, caseId }),
};

const rename = ({ api, id, values }) => api.patch(`/folders/${id}`, values);

export const createFolder = {
  ...folderForm,
  name: 'createFolder',
  describe: () => 'New folder',
  async send(attempt) {
    const { api, id, caseId, values } = attempt;
    const folder = await api.post(`/cases/${caseId}/folders`, { ...values, id });
    return differing(values, folder).length === 0 ? folder : rename(attempt);
  },
};

export const renameFolder = { ...folderForm, name: 'renameFolder', describe: () => 'Rename a folder', send: rename };
