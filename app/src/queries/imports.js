// Imports are not saved on the device, and one that is at work is asked for its progress.
import { useEffect, useRef, useState } from 'react';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { isImportBusy } from '@teamcase/domain/imports';
import { chooseSheet, saveLeftOut } from '../services/imports/files';
import { READING_MS } from '../services/imports/timeouts';
import { http } from '../services/network/http';
import { useConfirmed } from './confirmed';
import { useOutbox } from './outbox';

const POLL_MS = 1000;

const LIST = ['imports'];
const keyOf = (id) => ['import', id];
const previewKey = (id, choices) => ['importPreview', id, choices];

export const useImports = () =>
  useQuery({
    queryKey: LIST,
    queryFn: ({ signal }) => http.get('/imports', undefined, { signal }),
    refetchInterval: ({ state }) => state.data?.some(isImportBusy) && POLL_MS,
  });

export function useImport(id) {
  const { refresh } = useConfirmed();
  const query = useQuery({
    queryKey: keyOf(id),
    queryFn: ({ signal }) => http.get(`/imports/${id}`, undefined, { signal }),
    refetchInterval: ({ state }) => !!state.data && isImportBusy(state.data) && POLL_MS,
  });
  const busy = !!query.data && isImportBusy(query.data);
  useEffect(() => (busy ? () => void refresh.cases([]) : undefined), [busy, refresh]);
  return query;
}

export const useImportPreview = (id, choices) =>
  useQuery({
    queryKey: previewKey(id, choices),
    queryFn: ({ signal }) => http.post(`/imports/${id}/preview`, choices, { signal, timeout: READING_MS }),
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });

/** `share` is how much of the file has been sent, and null until one is chosen. Leaving the screen cancels it. */
export function useChooseSheet() {
  const queryClient = useQueryClient();
  const [share, setShare] = useState(null);
  const running = useRef();
  useEffect(() => () => running.current?.abort(), []);
  const mutation = useMutation({
    mutationFn() {
      running.current = new AbortController();
      return chooseSheet({ signal: running.current.signal, onProgress: setShare });
    },
    onSuccess(draft) {
      if (!draft) return;
      queryClient.setQueryData(keyOf(draft.id), draft);
      queryClient.setQueryData(previewKey(draft.id, {}), draft.preview);
    },
    onSettled: () => setShare(null),
  });
  return { ...mutation, share };
}

/** A mutation that runs `kind`. After a lost reply, fetching the import shows whether it arrived. */
export function useImportWrite(kind, id) {
  const outbox = useOutbox();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => outbox.run(kind, { ...input, id }),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: LIST });
      return queryClient.invalidateQueries({ queryKey: keyOf(id) });
    },
  });
}

export const useLeftOutFile = (id) => useMutation({ mutationFn: () => saveLeftOut(id) });
