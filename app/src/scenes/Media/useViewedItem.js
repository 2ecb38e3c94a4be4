import { useEffect, useMemo, useState } from 'react';
import { useFolders } from '../../queries/media';
import { matches, sectionsByDay, sectionsByFolder } from './arrangeMedia';
import { useCaseEntries } from './useCaseEntries';

// Safari refuses to change its address many times in a row, which a held arrow key would ask of it.
const ADDRESS_DELAY_MS = 300;

/**
 * The items and queued files that the viewer steps through, filtered and ordered as in the place that opened it, and which of them is
 * shown. One that is deleted while it is shown keeps its place, marked as `gone`, until the person moves on.
 */
export function useViewedItem({ caseId, mediaId, kind, taskId, checklistItemId, by }, navigation) {
  const { query, items: arrived, unsent } = useCaseEntries(caseId);
  const { data: folders } = useFolders(caseId);
  const [currentId, setCurrentId] = useState(mediaId);
  useEffect(() => setCurrentId(mediaId), [mediaId]);

  useEffect(() => {
    if (currentId === mediaId) return undefined;
    const timer = setTimeout(() => navigation.setParams({ mediaId: currentId }), ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation, currentId, mediaId]);

  const ordered = useMemo(
    () => (by === 'folder' ? sectionsByFolder(arrived, folders ?? [], unsent) : sectionsByDay(arrived, unsent)).flatMap(({ entries }) => entries),
    [arrived, unsent, folders, by]
  );
  // The item on screen stays there when an edit takes it out of the filter.
  const items = ordered.filter((item) => item.id === currentId || matches(item, { kind, taskId, checklistItemId }));
  const position = items.findIndex(({ id }) => id === currentId);

  const [last, setLast] = useState(null);
  if (position >= 0 && (last?.item !== items[position] || last.position !== position)) setLast({ item: items[position], position });
  if (position < 0 && last?.item.id === currentId) {
    // Until the whole list is known, it may only have moved to a page that is still to come.
    const gone = Boolean(query.data) && !query.hasNextPage && !(last.item.upload && query.isFetching);
    items.splice(last.position, 0, { ...last.item, gone, upload: undefined, hasThumbnail: last.item.hasThumbnail && !gone });
  }

  return { query, items, index: items.findIndex(({ id }) => id === currentId), show: (item) => item && setCurrentId(item.id) };
}
