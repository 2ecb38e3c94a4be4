import { keys } from '../sync/keys';
import { recordsOf, updateLists } from '../sync/lists';

const NEIGHBOURS = 50;

/** The run of its case's items that one lies in. Only those of its folder and type count, since a gallery may show no others. */
export function neighboursOf(queryClient, { id, caseId }) {
  const items = caseId ? recordsOf(queryClient.getQueryData(keys.media(caseId))) : [];
  const item = items.find((other) => other.id === id);
  if (!item) return [];
  const alike = items.filter(({ folderId, mimeType }) => folderId === item.folderId && mimeType === item.mimeType);
  const first = Math.floor(alike.indexOf(item) / NEIGHBOURS) * NEIGHBOURS;
  return alike.slice(first, first + NEIGHBOURS);
}

export function addToMediaList(queryClient, item) {
  updateLists(queryClient, keys.media(item.caseId), (items) => (items.some(({ id }) => id === item.id) ? items : [item, ...items]));
  // Live updates bring its thumbnail and activity entry. Where a network blocks them, the next screen that opens does.
  queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.caseId === item.caseId, refetchType: 'none' });
}
