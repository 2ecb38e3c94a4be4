import { useEffect, useState } from 'react';
import { mdiAlertCircleOutline, mdiCloudOffOutline, mdiFileEditOutline, mdiInformationOutline, mdiUpdate } from '@mdi/js';
import { loadNewVersion } from '../platform/appVersion';
import { useOnline } from '../queries/connection';
import { useOutbox, useUnsentCount } from '../queries/outbox';
import { useSession } from '../queries/session';
import { useStore } from '../queries/useStore';
import { showUnsent } from '../scenes/Unsent/showUnsent';
import { newVersionReady } from '../services/device/appVersion';
import { connection } from '../services/network/connection';
import { storageFailing } from '../services/outbox/entries';
import { dismissNotice } from '../services/session/session';
import { formatCount } from '../utils/format';

/** Drafts left from before the app started or last reconnected. */
function useForgottenDrafts() {
  const [before, setBefore] = useState(() => Date.now());
  useEffect(() => connection.subscribe((online) => online && setBefore(Date.now())), []);
  const count = useUnsentCount(({ state, savedAt, typing }) => state === 'draft' && !typing && savedAt <= before);
  return { count, dismiss: () => setBefore(0) };
}

/** The one thing that matters most about the app as a whole, or null. */
export function useStatusMessage() {
  const online = useOnline();
  const { notice } = useSession();
  const newVersion = useStore(newVersionReady);
  const drafts = useForgottenDrafts();
  const outbox = useOutbox();
  const cannotKeepDrafts = useStore(storageFailing);

  async function sendAll() {
    const outcomes = await outbox.sendAll();
    if (outcomes.some(({ status }) => status === 'refused')) showUnsent();
  }

  if (cannotKeepDrafts) return { icon: mdiAlertCircleOutline, text: 'No room for drafts on this device. Keep the app open until you have saved.' };
  if (!online) return { icon: mdiCloudOffOutline, text: 'Offline — showing saved data' };
  if (notice) return { icon: mdiInformationOutline, text: notice, onDismiss: dismissNotice };
  if (newVersion) return { icon: mdiUpdate, text: 'A new version is ready', action: { label: 'Reload', onPress: loadNewVersion } };
  if (drafts.count === 0) return null;
  return {
    icon: mdiFileEditOutline,
    text: formatCount(drafts.count, 'unsaved draft'),
    action: { label: 'Send all', onPress: sendAll },
    onDismiss: drafts.dismiss,
  };
}
