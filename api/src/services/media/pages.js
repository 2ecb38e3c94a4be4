// A PDF's pages are drawn when somebody turns to them, and not stored.
import { mediaErrors } from '@teamcase/domain/media';
import { currentScope } from '../../db/scope.js';
import { OverLimit } from '../../gateways/renderer/limits.js';
import { MediaItem } from '../../models/mediaItem.js';
import { signAddress } from '../common/signedAddresses.js';
import { readVariant, renderers } from './files.js';

async function withPage(mediaId, page) {
  const item = await MediaItem.get(mediaId);
  if (page > (item.pageCount ?? 0)) throw mediaErrors.pageMissing();
  return item;
}

export async function signPage(mediaId, page) {
  await withPage(mediaId, page);
  return signAddress(`/media/${mediaId}/page?page=${page}`);
}

/** Resolves to a JPEG. */
export async function openPage(asMember, mediaId, page) {
  const [item, keyring] = await asMember(async () => [await withPage(mediaId, page), currentScope().keyring]);
  const drawn = await renderers.slow
    .run('previews', { mimeType: item.mimeType, page }, readVariant(keyring, item, 'original'))
    .catch((error) => (error instanceof OverLimit ? null : Promise.reject(error)));
  if (!drawn) throw mediaErrors.pageMissing();
  return drawn.preview;
}
