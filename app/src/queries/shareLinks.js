import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { http } from '../services/network/http';
import { refreshCase } from './cases';
import { joinPages, pagedQuery, updateLists } from './paging';

const keyOf = (caseId) => ['shareLinks', caseId];

export const useShareLinks = (caseId) =>
  useInfiniteQuery({
    queryKey: keyOf(caseId),
    ...pagedQuery(`/cases/${caseId}/share-links`),
    select: joinPages,
    meta: { watches: ['shareLink'], caseId },
  });

export function useShareLinkActions(caseId) {
  const queryClient = useQueryClient();
  function show(update) {
    updateLists(queryClient, keyOf(caseId), update);
    queryClient.invalidateQueries({ queryKey: keyOf(caseId) });
    refreshCase(queryClient, caseId);
  }
  return {
    /** Resolves to the link with its `url`, which is kept out of the cache because that is saved on the device. */
    async create(values) {
      const { url, ...link } = await http.post(`/cases/${caseId}/share-links`, values);
      show((links) => [link, ...links]);
      return { ...link, url };
    },
    async revoke({ id }) {
      const revoked = await http.delete(`/share-links/${id}`);
      show((links) => links.map((link) => (link.id === id ? revoked : link)));
    },
  };
}
