import { replaceEqualDeep } from '@tanstack/react-query';
import { SYNC_LIMITS } from '@teamcase/domain/sync';
import { connection } from '../network/connection';
import { noAnswer } from '../network/transport';
import { placeHeldCase } from './caseLists';
import { keys } from './keys';
import { noteEdits } from './lists';
import { pull } from './pull';
import { isOfCase, isSaved, READS, takesId } from './reads';
import { savedReadsOf } from './savedReads';

// What is saved can be opened again, and what is not was wanted only for a moment. Lists stay open so that they follow live changes.
const UNUSED_MS = 60_000;

const asTexts = (query) => Object.fromEntries(Object.entries(query ?? {}).flatMap(([name, value]) => (value ? [[name, String(value)]] : [])));

/** A list is always read from its top, which costs little on the wire. It grows by half, so that scrolling far costs the server little too. */
function rowsWanted({ state }, page) {
  const shown = state.data?.rows.length ?? 0;
  return Math.min(SYNC_LIMITS.rows, state.fetchMeta?.more ? shown + Math.max(page, shown >> 1) : Math.max(page, shown));
}

async function fetchRead({ client, queryKey }, extraQuery) {
  const [name, argument] = queryKey;
  const { route, rows, toRecord } = READS[name];
  const query = client.getQueryCache().build(client, { queryKey });
  const saved = savedReadsOf(client);
  await saved?.open(query);
  if (!connection.isOnline()) {
    // Until the lists are open, it is too early for a screen to say that something is not on the device.
    await saved?.listsOpened;
    throw noAnswer('unreachable');
  }

  const read = takesId(name) ? { route, id: argument } : { route, query: asTexts({ ...argument, ...extraQuery }) };
  const withEdits = noteEdits(query);
  const showsParts = rows && query.state.data === undefined;
  const onPart = (part) => showsParts && query.setData({ ...part, more: true }, { manual: true, updatedAt: 0 });
  const pulled = await pull({ ...read, rows: rows && rowsWanted(query, rows) }, query.state.data, { toRecord, onPart });

  const edited = withEdits(pulled.data);
  const data = replaceEqualDeep(query.state.data, edited) === query.state.data ? query.state.data : edited;
  const isAsSent = edited === pulled.data;
  if (isAsSent && name === 'case') placeHeldCase(client, { ...data, revision: pulled.revision });
  if (isAsSent) saved?.noteRevision(query, data, pulled.revision);
  return data;
}

/** The react-query options of one of `READS`. */
export const readOptions = (name, argument, extraQuery) => ({
  queryKey: keys[name](argument),
  queryFn: (context) => fetchRead(context, extraQuery),
  meta: { read: name, watches: READS[name].watches, caseId: isOfCase(name) ? argument : undefined },
  gcTime: isOfCase(name) || !isSaved([name, argument]) ? UNUSED_MS : Infinity,
  // The first attempt opens the saved copy, so it is made offline too.
  networkMode: 'offlineFirst',
  // Records that did not change are the same objects already, and copying them would lose their tags.
  structuralSharing: false,
});
