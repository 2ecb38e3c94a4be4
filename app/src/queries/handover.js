import { useEffect, useRef, useState } from 'react';
import { useMutation } from '@tanstack/react-query';
import { openReport, saveList, saveOrganisation, savePdf, saveZip } from '../services/media/handover';

/** A mutation over `start(transfer, input)`, with the `bytes` received so far. Leaving the screen cancels it. */
function useDownload(start) {
  const [bytes, setBytes] = useState(0);
  const running = useRef();
  useEffect(() => () => running.current?.abort(), []);
  const mutation = useMutation({
    mutationFn(input) {
      setBytes(0);
      running.current = new AbortController();
      return start({ signal: running.current.signal, onProgress: (received) => setBytes(Number(received)) }, input);
    },
  });
  function cancel() {
    running.current?.abort();
    mutation.reset();
  }
  return { ...mutation, bytes, cancel };
}

export const useReport = (caseId, audience) => useMutation({ mutationFn: () => openReport(caseId, audience) });

export const usePdf = (caseId, audience) => useDownload((transfer) => savePdf(caseId, audience, transfer));

export const useZip = (caseId, audience) => useDownload((transfer) => saveZip(caseId, audience, transfer));

/** Its input is `{ format, filters }`. */
export const useListExport = (list) => useDownload((transfer, input) => saveList(list, input, transfer));

export const useOrganisationZip = () => useDownload(saveOrganisation);
