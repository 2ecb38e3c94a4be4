import { keys } from '../sync/keys';
import { updateLists } from '../sync/lists';

export function addToMediaList(queryClient, item) {
  updateLists(queryClient, keys.media(item.caseId), (items) => (items.some(({ id }) => id === item.id) ? items : [item, ...items]));
  // Live updates bring its thumbnail and activity entry. Where a network blocks them, the next screen that opens does.
  queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.caseId === item.caseId, refetchType: 'none' });
}
