import DataLoader from 'dataloader';
import { joinLists, SYNC_LIMITS } from '@teamcase/domain/sync';
import { http, RequestError } from '../network/http';
import { holdingsOf } from './pieces';

async function askAll(reads) {
  const answers = [];
  // A reply that is full answers only the first reads.
  while (answers.length < reads.length) answers.push(...(await http.post('/sync', { reads: reads.slice(answers.length) })));
  return answers.map((answer) => (answer.error ? new RequestError(answer.error) : answer));
}

// The reads that screens begin in one moment share a request.
const requests = new DataLoader(askAll, { cache: false, maxBatchSize: SYNC_LIMITS.reads, batchScheduleFn: (send) => setTimeout(send) });

/**
 * Makes a read, fetching only what `known`, its last result, lacks. Resolves `{ data, revision }`; the revision is that of the case
 * that it is a part of. A result that is too large for one reply comes in several, and `onPart(data)` hears of each but the last.
 */
export async function pull(read, known, { toRecord = (row) => row, onPart }) {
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
