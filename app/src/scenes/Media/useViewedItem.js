import { useEffect, useMemo, useState } from 'react';
import { useCaseMedia, useFolders } from '../../queries/media';
import { matches, sectionsByDay, sectionsByFolder } from './arrangeMedia';

// Safari refuses to change its address many times in a row, which a held arrow key would ask of it.
const ADDRESS_DELAY_MS = 300;

/** The items that the viewer steps through, filtered and ordered as in the place that opened it, and which of them is shown. */
export function useViewedItem({ caseId, mediaId, kind, taskId, checklistItemId, by }, navigation) {
  const { query, items: all } = useCaseMedia(caseId);
  const { data: folders } = useFolders(caseId);
  const [currentId, setCurrentId] = useState(mediaId);
  useEffect(() => setCurrentId(mediaId), [mediaId]);

  useEffect(() => {
    if (currentId === mediaId) return undefined;
    const timer = setTimeout(() => navigation.setParams({ mediaId: currentId }), ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation, currentId, mediaId]);

  const ordered = useMemo(
    () => (by === 'folder' ? sectionsByFolder(all, folders ?? []) : sectionsByDay(all)).flatMap(({ entries }) => entries),
    [all, folders, by]
  );
  // The item on screen stays there when an edit takes it out of the filter.
  const items = ordered.filter((item) => item.id === currentId || matches(item, { kind, taskId, checklistItemId }));
  const index = items.findIndex(({ id }) => id === currentId);

  return { query, items, index, show: (item) => item && setCurrentId(item.id) };
}
