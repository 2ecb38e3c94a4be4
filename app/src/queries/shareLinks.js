import { useInfiniteQuery } from '@tanstack/react-query';
import { http } from '../services/network/http';
import { keys } from '../services/sync/keys';
import { useConfirmed } from './confirmed';
import { joinPages, pagedQuery } from './paging';

export const useShareLinks = (caseId) =>
  useInfiniteQuery({
    queryKey: keys.shareLinks(caseId),
    ...pagedQuery(`/cases/${caseId}/share-links`),
    select: joinPages,
    meta: { watches: ['shareLink'], caseId },
  });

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
