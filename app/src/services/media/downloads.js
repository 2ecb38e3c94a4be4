import { discard, readStart } from '../../platform/files';
import { openFile } from '../../platform/opener';
import { fetchBytes } from '../../platform/transfers';
import { RequestError } from '../network/transport';
import { sessionStore } from '../session/sessionStore';
import { keptFilesOf } from './keptFiles';
import { newAddress } from './signedAddresses';
import { whileMoving } from './stallGuard';

const LONGEST_REFUSAL = 1000;
const REFUSED = { code: 'download_refused', message: 'The server did not send the file.' };

const readRefusal = async (source) => JSON.parse(String.fromCharCode(...(await readStart(source, LONGEST_REFUSAL)))).error;

/** The bytes at a signed address, as a source that the caller discards. */
export async function download(url, options) {
  const { status, source } = await whileMoving((transfer) => fetchBytes(url, transfer), options);
  if (status === 200) return source;
  const refusal = await readRefusal(source).catch(() => null);
  await discard(source);
  throw new RequestError({ ...(refusal ?? REFUSED), status });
}

export async function openOriginal(item, options) {
  const { id, fileName, mimeType } = item;
  const copy = await keptFilesOf(sessionStore.get().member.id).find(item, 'original');
  await openFile({ fileName, mimeType, download: async () => copy ?? download(await newAddress(id, 'original'), options) });
}
