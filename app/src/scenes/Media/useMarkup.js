import { useEffect, useEffectEvent, useState } from 'react';
import { useToast } from '../../components/Toast';
import { useEntry, useOutbox } from '../../queries/outbox';
import { useUploadQueue } from '../../queries/uploads';
import { editOf } from '../../services/outbox/edits';
import { keyOf } from '../../services/outbox/kinds';
import { markUpMedia } from '../../services/outbox/kinds/media';

/** A photo's `markup` as I have drawn it. Each `change` is on the device at once, and all are sent when the editor closes. */
export function useMarkup(caseRecord, item) {
  const outbox = useOutbox();
  const queue = useUploadQueue();
  const toast = useToast();
  const key = keyOf(markUpMedia, item);
  const entry = useEntry(key);
  // The upload queue shows a change only once it has stored it.
  const [storing, setStoring] = useState(null);

  const send = useEffectEvent(() => outbox.find(key)?.state === 'draft' && outbox.retry(outbox.find(key)));
  useEffect(() => () => void send(), []);

  function change(markup) {
    if (!item.upload) return outbox.keep(markUpMedia, { ...editOf(item, { markup }), refCode: caseRecord.refCode, subject: item.fileName });
    const latest = { markup };
    setStoring(latest);
    queue
      .edit(item.upload, latest)
      .catch(() => toast('There is no room on this device to keep the markup.'))
      .then(() => setStoring((current) => (current === latest ? null : current)));
  }

  return { markup: (storing ?? entry?.input.values ?? item).markup ?? null, change };
}
