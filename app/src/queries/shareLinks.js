import { http } from '../services/network/http';
import { useConfirmed } from './confirmed';
import { usePagedRead } from './useRead';

export const useShareLinks = (caseId) => usePagedRead('shareLinks', caseId);

export function useShareLinkActions(caseId) {
  const { put } = useConfirmed();
  return {
    /** Resolves to the link with its `url`, which is kept out of the cache because that is saved on the device. */
    async create(values) {
      const { url, ...link } = await http.post(`/cases/${caseId}/share-links`, values);
      put.shareLink({ ...link, caseId });
      return { ...link, url };
    },
    async revoke({ id }) {
      const revoked = await http.delete(`/share-links/${id}`);
      put.shareLink({ ...revoked, caseId });
    },
  };
}
