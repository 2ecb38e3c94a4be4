import { errors } from '@teamcase/domain/errors';
import { mediaErrors } from '@teamcase/domain/media';
import { currentScope } from '../../db/scope.js';
import { MediaItem } from '../../models/mediaItem.js';
import { signAddress } from '../common/signedAddresses.js';
import { readVariant, sizeOf } from './files.js';
import { withoutVideoTags } from './videoTags.js';

export const signVariant = (item, variant) => signAddress(`/files/${item.id}/${variant}`);

function requireVariant(item, variant) {
  if (item.state !== 'ready') throw errors.notFound();
  if (!Object.hasOwn(item.parts, variant)) throw mediaErrors.variantMissing();
  return item;
}

export const signDownload = async (mediaId, variant) => signVariant(requireVariant(await MediaItem.get(mediaId), variant), variant);

/** `{ id, url }` for each of these items that exists and has the variant. */
export async function signDownloads({ ids, variant }) {
  const items = [...(await MediaItem.findEach(ids)).values()].filter(({ state, parts }) => state === 'ready' && Object.hasOwn(parts, variant));
  return items.map((item) => ({ id: item.id, url: signVariant(item, variant).url }));
}

/**
 * One variant of an item as `{ fileName, mimeType, size, inline, read(range?) }`. Call this inside a scope and `read` after it has ended:
 * `read` yields the decrypted bytes. Only our own pictures are `inline`, so that nothing a person uploaded is ever shown on our origin.
 */
export function openVariant(item, variant) {
  requireVariant(item, variant);
  const { keyring } = currentScope();
  const file = { size: sizeOf(item, variant), read: (range) => readVariant(keyring, item, variant, range) };
  if (variant === 'original') return { ...file, fileName: item.fileName, mimeType: item.mimeType, inline: false };
  return { ...file, fileName: `${item.fileName.replace(/\.\w{1,5}$/, '')}.jpg`, mimeType: 'image/jpeg', inline: true };
}

/** For people outside the team. Metadata can say where something was taken, so an image's preview stands in for it, and a video loses its tags. */
export function openVariantForOutsiders(item, variant) {
  if (variant === 'original' && item.kind === 'image') return { ...openVariant(item, 'preview'), inline: false };
  return withoutVideoTags(openVariant(item, variant));
}

export const openMedia = async (mediaId, variant) => openVariant(await MediaItem.get(mediaId), variant);
