import { v5 as nameToId } from 'uuid';
import { MEDIA_LIMITS } from '@teamcase/domain/media';
import { LINK_LIFETIMES } from '@teamcase/domain/sharing';

const HOUR_MS = 3600_000;

const hasSettings = (link, { lifetime, includeMedia }) =>
  link.includeMedia === includeMedia && Date.parse(link.expiresAt) - Date.parse(link.createdAt) === LINK_LIFETIMES[lifetime].hours * HOUR_MS;

// The address stays out of the cache, because that is saved on the device.
const show = ({ put }, { url, ...link }, { caseId }) => put.shareLink({ ...link, caseId });

export const createShareLink = {
  name: 'createShareLink',
  describe: () => 'Create a share link',
  async send({ api, id, caseId, values }) {
    // Each key follows from the last, so that a repeat meets the same links in the same order.
    for (let retryKey = id; ; retryKey = nameToId('next', retryKey)) {
      const link = await api.post(`/cases/${caseId}/share-links`, { ...values, retryKey });
      if (!link.revokedAt && hasSettings(link, values)) return link;
      // An earlier try arrived, with settings that the person has since changed.
      await api.delete(`/share-links/${link.id}`);
    }
  },
  show,
};

export const revokeShareLink = {
  name: 'revokeShareLink',
  describe: () => 'Revoke a share link',
  send: ({ api, id }) => api.delete(`/share-links/${id}`),
  show,
};

// Marks need a connection, and show only once they are stored: a mark that waited on a device would promise what is not so.
const mark = {
  lane: ({ caseId }) => `marks/${caseId}`,
  describe: ({ subject, internal }) => (internal ? `Mark ${subject} internal` : `Take the internal mark off ${subject}`),
  show: ({ refresh }, _result, { caseId }) => refresh.cases([caseId]),
};

export const markTask = {
  ...mark,
  name: 'markTask',
  async send({ api, id, internal }) {
    const task = await api.get(`/tasks/${id}`);
    return task.internal === internal ? task : api.patch(`/tasks/${id}`, { version: task.version, internal });
  },
};

export const markFolder = {
  ...mark,
  name: 'markFolder',
  send: ({ api, id, internal }) => api.patch(`/folders/${id}`, { internal }),
};

export const markMedia = {
  ...mark,
  name: 'markMedia',
  async send({ api, caseId, mediaIds, internal }) {
    for (let start = 0; start < mediaIds.length; start += MEDIA_LIMITS.move) {
      await api.post(`/cases/${caseId}/media/mark`, { mediaIds: mediaIds.slice(start, start + MEDIA_LIMITS.move), internal });
    }
  },
};
