import { ignore } from '../../utils/ignore';
import { fetchKeptFiles } from '../media/fetchKeptFiles';
import { keptFilesOf } from '../media/keptFiles';
import { thumbnailsOf } from '../media/thumbnails';
import { startKeeper } from './keeper';
import { keys } from './keys';

// Together, these stay within the thumbnails that the device keeps.
const THUMBNAILS_AHEAD = { cases: 100, each: 40, casesAtOnce: 10 };
const RETRY_MS = 60_000;

/** Runs `work` with the last argument that it was given, once the run before has ended. */
function oneAtATime(work) {
  let running = Promise.resolve();
  let latest;
  return (argument) => {
    const mine = (latest = { argument });
    running = running.then(() => mine === latest && work(argument)).catch(ignore);
  };
}

/** Keeps cases on the device, then their newest thumbnails, and all the files of those that I chose to keep. Returns stop. */
export function keepForOffline({ member, queryClient, savedReads }) {
  const thumbnails = thumbnailsOf(member.id);
  const kept = keptFilesOf(member.id);
  const thumbnailsAt = new Map();
  const keptItems = new Map();
  let downloading = new AbortController();
  let retry;
  let isStopped = false;

  /** Undefined while the list is not on the device in full. */
  async function itemsOf(caseId) {
    const list = queryClient.getQueryData(keys.media(caseId)) ?? (await savedReads.peek(keys.media(caseId)));
    return list?.more ? undefined : list?.rows;
  }

  const mediaRevisionIn = (saved, caseId) => saved.get(caseId)?.entries.find(({ name }) => name === 'media')?.revision;

  const saveThumbnails = oneAtATime(async (caseIds) => {
    const saved = savedReads.cases();
    const due = caseIds.slice(0, THUMBNAILS_AHEAD.cases).filter((caseId) => thumbnailsAt.get(caseId) !== mediaRevisionIn(saved, caseId));
    const most = (caseId) => (kept.caseIds.get().includes(caseId) ? Infinity : THUMBNAILS_AHEAD.each);
    while (due.length > 0 && !isStopped) {
      const batch = due.splice(0, THUMBNAILS_AHEAD.casesAtOnce);
      const lists = await Promise.all(batch.map(async (caseId) => (await itemsOf(caseId))?.slice(0, most(caseId)) ?? []));
      await thumbnails.saveAhead(lists.flat(), () => !isStopped);
      batch.forEach((caseId) => thumbnailsAt.set(caseId, mediaRevisionIn(saved, caseId)));
    }
  });

  const saveFiles = oneAtATime(async () => {
    if (isStopped) return;
    clearTimeout(retry);
    downloading = new AbortController();
    const saved = savedReads.cases();
    const itemsByCase = new Map();
    for (const caseId of await kept.load()) {
      const revision = mediaRevisionIn(saved, caseId);
      if (!revision || keptItems.get(caseId)?.revision !== revision) keptItems.set(caseId, { revision, items: await itemsOf(caseId) });
      itemsByCase.set(caseId, keptItems.get(caseId).items);
    }
    if (!(await fetchKeptFiles(kept, itemsByCase, downloading.signal)) && !isStopped) retry = setTimeout(saveFiles, RETRY_MS);
  });

  function onCases(caseIds) {
    saveThumbnails(caseIds);
    saveFiles();
  }
  const keeper = startKeeper({ member, queryClient, savedReads, chosen: kept, onCases });
  const stopFollowing = kept.caseIds.subscribe((caseIds) => {
    caseIds.forEach((caseId) => thumbnailsAt.delete(caseId));
    downloading.abort();
    // Removing a case frees its space offline too.
    saveFiles();
    keeper.round();
  });
  savedReads.listsOpened.then(() => kept.load()).then(saveFiles, ignore);

  return () => {
    isStopped = true;
    clearTimeout(retry);
    downloading.abort();
    stopFollowing();
    keeper.stop();
  };
}
