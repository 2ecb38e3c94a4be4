import { errors } from '@teamcase/domain/errors';
import { folderSchema, MEDIA_LIMITS, mediaChangesSchema } from '@teamcase/domain/media';
import { withoutAddresses } from '../../media/signedAddresses';
import { differing, fingerprint, pick } from '../edits';
import { destroy } from '../requests';

const showItem = ({ put }, item) => put.media(withoutAddresses(item));

/** An item has no version, so its fields are compared with those that the person started from, or has sent without a reply. */
async function editItem({ api, id, values, base, sent }) {
  const current = await api.get(`/media/${id}`);
  const names = differing(values, current);
  if (names.length === 0) return current;
  const isReplaceable = (name) => [base[name], ...(sent?.[name] ?? [])].includes(fingerprint(current[name]));
  if (!names.every(isReplaceable)) throw Object.assign(errors.versionConflict(), { current });
  return api.patch(`/media/${id}`, { ...values, previous: pick(current, names) });
}

export const captionMedia = {
  name: 'captionMedia',
  offline: 'draft',
  schema: mediaChangesSchema,
  labels: { caption: 'Caption' },
  describe: ({ subject }) => `Caption of ${subject}`,
  route: ({ id, caseId }) => ['MediaViewer', { caseId, mediaId: id, open: 'caption' }],
  send: editItem,
  show: showItem,
};

export const markUpMedia = {
  name: 'markUpMedia',
  offline: 'queue',
  schema: mediaChangesSchema,
  labels: { markup: 'Markup' },
  describe: ({ subject }) => `Markup of ${subject}`,
  route: ({ id, caseId }) => ['MediaViewer', { caseId, mediaId: id, open: 'markup' }],
  preview: ({ id, values }) => ({ of: 'media', id, set: values }),
  send: editItem,
  show: showItem,
};

export const linkMedia = {
  name: 'linkMedia',
  describe: ({ subject }) => `Change the task of ${subject}`,
  send: ({ api, id, values }) => api.patch(`/media/${id}`, values),
  show: showItem,
};

export const moveMedia = {
  name: 'moveMedia',
  lane: ({ caseId }) => `filing/${caseId}`,
  describe: () => 'Move files to another folder',
  async send({ api, caseId, mediaIds, folderId }) {
    for (let start = 0; start < mediaIds.length; start += MEDIA_LIMITS.move) {
      await api.post(`/cases/${caseId}/media/move`, { mediaIds: mediaIds.slice(start, start + MEDIA_LIMITS.move), folderId });
    }
  },
  show: ({ put }, _result, { caseId, mediaIds, folderId }) => put.mediaFolder({ caseId, mediaIds, folderId }),
};

export const deleteMedia = {
  name: 'deleteMedia',
  describe: ({ subject }) => `Delete ${subject}`,
  send: (attempt) => destroy(attempt, `/media/${attempt.id}`),
  show: ({ remove }, _item, { id, caseId }) => remove.media({ id, caseId }),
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

export const deleteFolder = {
  name: 'deleteFolder',
  describe: () => 'Delete a folder',
  send: (attempt) => destroy(attempt, `/folders/${attempt.id}`),
  show: ({ remove }, _folder, { id, caseId }) => remove.folder({ id, caseId }),
};
