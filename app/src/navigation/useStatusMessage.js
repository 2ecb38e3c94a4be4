import { useEffect, useState } from 'react';
import { mdiAlertCircleOutline, mdiCloudOffOutline, mdiFileEditOutline, mdiInformationOutline, mdiUpdate } from '@mdi/js';
import { loadNewVersion } from '../platform/appVersion';
import { useOnline } from '../queries/connection';
import { useDraftCount } from '../queries/drafts';
import { useSession } from '../queries/session';
import { useStore } from '../queries/useStore';
import { newVersionReady } from '../services/device/appVersion';
import { connection } from '../services/network/connection';
import { draftsFailing } from '../services/outbox/drafts';
import { dismissNotice } from '../services/session/session';
import { formatCount } from '../utils/format';

const leadsTo = ({ name, params }, shown) =>
  name === shown.name && params?.caseId === shown.params?.caseId && params?.taskId === shown.params?.taskId;

/** Drafts left from before the app started or last reconnected, but for one that is on screen. */
function useForgottenDrafts(shownRoute) {
  const [before, setBefore] = useState(() => Date.now());
  useEffect(() => connection.subscribe((online) => online && setBefore(Date.now())), []);
  const count = useDraftCount(({ savedAt, route }) => savedAt <= before && !leadsTo(route, shownRoute));
  return { count, dismiss: () => setBefore(0) };
}

/** The one thing that matters most about the app as a whole, or null. */
export function useStatusMessage(shownRoute, onReviewDrafts) {
  const online = useOnline();
  const { notice } = useSession();
  const newVersion = useStore(newVersionReady);
  const drafts = useForgottenDrafts(shownRoute);
  const cannotKeepDrafts = useStore(draftsFailing);

  if (cannotKeepDrafts) return { icon: mdiAlertCircleOutline, text: 'No room for drafts on this device. Keep the app open until you have saved.' };
  if (!online) return { icon: mdiCloudOffOutline, text: 'Offline — showing saved data' };
  if (notice) return { icon: mdiInformationOutline, text: notice, onDismiss: dismissNotice };
  if (newVersion) return { icon: mdiUpdate, text: 'A new version is ready', action: { label: 'Reload', onPress: loadNewVersion } };
  if (drafts.count === 0) return null;
  return {
    icon: mdiFileEditOutline,
    text: formatCount(drafts.count, 'unsaved draft'),
    action: { label: 'Review', onPress: onReviewDrafts },
    onDismiss: drafts.dismiss,
  };
}
