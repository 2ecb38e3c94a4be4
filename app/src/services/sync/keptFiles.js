import { ignore } from '../../utils/ignore';
import { thumbnailsOf } from '../media/thumbnails';
import { startKeeper } from './keeper';
import { keys } from './keys';
import { recordsOf } from './lists';

// Together, these stay within the thumbnails that the device keeps.
const THUMBNAILS_AHEAD = { cases: 100, each: 40, casesAtOnce: 10 };

/** Keeps cases on the device, and behind them their newest thumbnails. Returns stop. */
export function keepForOffline({ member, queryClient, savedReads }) {
  const thumbnails = thumbnailsOf(member.id);
  const doneAt = new Map();
  let running = Promise.resolve();
  let isStopped = false;

  async function saveThumbnails({ caseId, revision }) {
    const items = recordsOf(queryClient.getQueryData(keys.media(caseId)) ?? (await savedReads.peek(keys.media(caseId))));
    await Promise.all(items.slice(0, THUMBNAILS_AHEAD.each).map(thumbnails.saveAhead));
    doneAt.set(caseId, revision);
  }

  async function saveFiles(caseIds) {
    const saved = savedReads.cases();
    const lists = caseIds.slice(0, THUMBNAILS_AHEAD.cases).flatMap((id) => saved.get(id)?.entries.filter(({ name }) => name === 'media') ?? []);
    const due = lists.filter(({ caseId, revision }) => doneAt.get(caseId) !== revision);
    while (due.length > 0 && !isStopped) await Promise.allSettled(due.splice(0, THUMBNAILS_AHEAD.casesAtOnce).map(saveThumbnails));
  }

  const onCases = (caseIds) => (running = running.then(() => saveFiles(caseIds)).catch(ignore));
  const keeper = startKeeper({ member, queryClient, savedReads, onCases });
  return () => {
    isStopped = true;
    keeper.stop();
  };
}
