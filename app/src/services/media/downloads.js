import { discard, readStart } from '../../platform/files';
import { openFile } from '../../platform/opener';
import { fetchBytes } from '../../platform/transfers';
import { RequestError } from '../network/transport';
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

export async function openOriginal({ id, fileName, mimeType }, options) {
  const url = await newAddress(id, 'original');
  await openFile({ fileName, mimeType, download: () => download(url, options) });
}
