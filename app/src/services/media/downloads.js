import { discard } from '../../platform/files';
import { openFile } from '../../platform/opener';
import { fetchBytes } from '../../platform/transfers';
import { RequestError } from '../network/transport';
import { newAddress } from './signedAddresses';
import { whileMoving } from './stallGuard';

/** The bytes at a signed address, as a source that the caller discards. */
export async function download(url, options) {
  const { status, source } = await whileMoving((transfer) => fetchBytes(url, transfer), options);
  if (status === 200) return source;
  await discard(source);
  throw new RequestError({ status, code: 'download_refused', message: 'The file could not be downloaded. Try again.' });
}

export async function openOriginal({ id, fileName, mimeType }, options) {
  const url = await newAddress(id, 'original');
  await openFile({ url, fileName, mimeType, download: () => download(url, options) });
}
