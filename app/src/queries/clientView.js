import { useMemo } from 'react';
import { useMutation } from '@tanstack/react-query';
import { internalReasons, seenByClient } from '@teamcase/domain/clientView';
import { openLinkPreview } from '../services/media/linkPreview';
import { usePagedRead, useRead } from './useRead';

const LOOK_AGAIN_MS = 3000;

// Unsent work is left out of all this, since a client gets what the server holds.
function usePlaces(caseId) {
  const reads = [useRead('checklist', caseId), useRead('caseTasks', caseId), useRead('folders', caseId)];
  const [checklist, tasks, folders] = reads.map(({ data }) => data);
  return { reads, places: useMemo(() => ({ checklist, tasks, folders }), [checklist, tasks, folders]) };
}

/** A function that says why a record of this case is internal: see `internalReasons`. */
export function useWhyInternal(caseId) {
  const { places } = usePlaces(caseId);
  return useMemo(() => internalReasons(places), [places]);
}

// Live updates tell of each finished picture, but a network may block them.
const whilePreparing = { refetchInterval: ({ state }) => !!state.data?.rows.some(({ preparing }) => preparing) && LOOK_AGAIN_MS };

/** A case's `parts`, and those that a client has `seen`, once all have been read. Until then `awaited` is a read that has not. */
export function useClientView(caseId, { includeMedia = true } = {}) {
  const { reads, places } = usePlaces(caseId);
  const lists = [usePagedRead('notes', caseId), usePagedRead('media', caseId, whilePreparing), useRead('signatures', caseId)];
  const [notes, media, signatures] = lists.map(({ data }) => data);
  const awaited = [...reads, ...lists].find(({ data }) => data === undefined);
  const view = useMemo(() => {
    const parts = { ...places, notes, signatures, media: includeMedia ? media : [] };
    return { parts, seen: seenByClient(parts), whyInternal: internalReasons(parts) };
  }, [places, notes, media, signatures, includeMedia]);
  return { ...view, includeMedia, awaited };
}

export const useLinkPreview = (caseId, includeMedia) => useMutation({ mutationFn: () => openLinkPreview(caseId, includeMedia) });
