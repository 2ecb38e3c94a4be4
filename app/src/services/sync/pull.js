import DataLoader from 'dataloader';
import { joinLists, SAME_ID, SYNC_LIMITS } from '@teamcase/domain/sync';
import { http, RequestError } from '../network/http';
import { holdingsOf, notePiece } from './pieces';
import { CASE_PARTS, READS } from './reads';

const asSent = (row) => row;

// Requests are not compressed, and a case's id would be nearly half of one for all its parts.
const shortenId = (read, at, reads) => (read.id && read.id === reads[at - 1]?.id ? { ...read, id: SAME_ID } : read);

async function askAll(reads) {
  const answers = [];
  // A reply that is full answers only the first reads.
  while (answers.length < reads.length) answers.push(...(await http.post('/sync', { reads: reads.slice(answers.length).map(shortenId) })));
  return answers.map((answer) => (answer.error ? new RequestError(answer.error) : answer));
}

// The reads that screens begin in one moment share a request.
const requests = new DataLoader(askAll, { cache: false, maxBatchSize: SYNC_LIMITS.reads, batchScheduleFn: (send) => setTimeout(send) });

/**
 * Makes a read, fetching only what `known`, its last result, lacks. Resolves `{ data, revision }`; the revision is that of the case
 * that it is a part of. A result that is too large for one reply comes in several, and `onPart(data)` hears of each but the last.
 */
export async function pull(read, known, { toRecord = asSent, onPart }) {
  const { pieces: held, adopt } = holdingsOf(known);
  for (;;) {
    const { value, revision } = await requests.load({ ...read, held: held.map(({ tag }) => tag).join('') || undefined });
    let isWhole = true;
    const data = joinLists(value, (piece) => {
      if (typeof piece === 'number') return held[piece].rows;
      if (piece) return held[held.push(adopt(piece[0], piece[1].map(toRecord))) - 1].rows;
      isWhole = false;
      return [];
    });
    if (isWhole) return { data, revision };
    onPart(data);
  }
}

function partsOf({ id, answers }) {
  return answers.flatMap(({ error, value, revision }, at) => {
    if (error) return [];
    const { toRecord = asSent } = READS[CASE_PARTS[at]];
    return { queryKey: [CASE_PARTS[at], id], revision, data: joinLists(value, ([tag, rows]) => notePiece(tag, rows.map(toRecord)).rows) };
  });
}

/**
 * Streams the first of some cases that the device holds nothing of, up to about `characters`. `onCases([{ id, parts }])` gets a few at a
 * time, each part as `{ queryKey, data, revision }`. A large case lacks some.
 */
export function pullCases(ids, { characters, signal, onCases }) {
  const reads = CASE_PARTS.map((name) => ({ route: READS[name].route, rows: READS[name].rows }));
  const onLine = (cases) => onCases(cases.map((copied) => ({ id: copied.id, parts: partsOf(copied) })));
  return http.post('/sync/cases', { ids: ids.slice(0, SYNC_LIMITS.copiedCases), reads, characters }, { signal, onLine });
}
