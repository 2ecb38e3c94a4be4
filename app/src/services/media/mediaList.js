import { keys } from '../sync/keys';

/** Shows a change at once, by passing the items of each cached page, and the page's number, through `change`. */
export function changeMediaList(queryClient, caseId, change) {
  const queryKey = keys.media(caseId);
  queryClient.setQueryData(queryKey, (list) => list && { ...list, pages: list.pages.map((page, at) => ({ ...page, data: change(page.data, at) })) });
  // A read that is under way began before the change, and would undo it.
  if (queryClient.isFetching({ queryKey })) queryClient.invalidateQueries({ queryKey });
}

export function addToMediaList(queryClient, item) {
  changeMediaList(queryClient, item.caseId, (items, pageNumber) => {
    if (pageNumber > 0 || items.some(({ id }) => id === item.id)) return items;
    return [item, ...items];
  });
  // Live updates bring its thumbnail and activity entry. Where a network blocks them, the next screen that opens does.
  queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.caseId === item.caseId, refetchType: 'none' });
}
