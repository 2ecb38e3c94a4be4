import { Buffer } from 'buffer';
import { LOGO_LIMITS, reportErrors } from '@teamcase/domain/reports';
import { discard, readStart, sizeOf } from '../../platform/files';
import { pickFiles } from '../../platform/pickers';
import { http } from '../network/http';

// As with any file's bytes, the outbox has no part in this. Both requests are safe to repeat.
const SENDING_MS = 60_000;

async function send(source) {
  if (!source) throw reportErrors.logoUnreadable();
  const size = await sizeOf(source);
  if (size > LOGO_LIMITS.bytes) throw reportErrors.logoTooLarge();
  return http.put('/organisation/logo', { image: Buffer.from(await readStart(source, size)).toString('base64') }, { timeout: SENDING_MS });
}

/** Resolves to the new logo, or to undefined if the person chose none. */
export async function chooseLogo() {
  const { files } = await pickFiles();
  try {
    return files.length > 0 ? await send(files[0].source) : undefined;
  } finally {
    await Promise.all(files.map(({ source }) => discard(source)));
  }
}

export const removeLogo = () => http.delete('/organisation/logo');
