import { ignore } from '../../utils/ignore';
import { thumbnailsOf } from '../media/thumbnails';
import { caseCopies } from './caseLists';
import { keys } from './keys';
import { editReads, recordsOf, withRecords } from './lists';
import { isOfCase, READS } from './reads';
import { savedReadsOf } from './savedReads';

async function forgetParts(queryClient, memberId, caseId, coverMediaId) {
  const saved = savedReadsOf(queryClient);
  const media = queryClient.getQueryData(keys.media(caseId)) ?? saved?.peek(keys.media(caseId));
  queryClient.removeQueries({ predicate: (query) => query.meta?.caseId === caseId && query.getObserversCount() === 0 });
  // A screen that shows the case learns of it by being refused.
  queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.caseId === caseId });
  const mediaIds = [coverMediaId ?? [], recordsOf(await media).map(({ id }) => id)].flat();
  saved?.forgetCase(caseId);
  await Promise.all(mediaIds.map(thumbnailsOf(memberId).remove));
}

/** Takes deleted cases off the device: their rows in every list, their parts and their thumbnails. */
export function forgetCases(queryClient, memberId, caseIds) {
  if (caseIds.length === 0) return;
  const gone = new Set(caseIds);
  const copies = caseCopies(queryClient);
  for (const id of gone) forgetParts(queryClient, memberId, id, copies.get(id)?.coverMediaId).catch(ignore);
  const stays = ({ id, caseId }) => !gone.has(caseId ?? id);
  for (const name of Object.keys(READS).filter((read) => (!isOfCase(read) || READS[read].ofOtherCases) && !READS[read].ofDeleted)) {
    editReads(queryClient, [name], (data) => withRecords(data, recordsOf(data).filter(stays)));
  }
}
