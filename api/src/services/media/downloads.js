import { errors } from '@teamcase/domain/errors';
import { mediaErrors } from '@teamcase/domain/media';
import { currentScope } from '../../db/scope.js';
import { MediaItem } from '../../models/mediaItem.js';
import { signAddress } from '../common/signedAddresses.js';
import { readVariant, sizeOf } from './files.js';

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
  if (variant === 'original' || variant === 'clientCopy') return { ...file, fileName: item.fileName, mimeType: item.mimeType, inline: false };
  return { ...file, fileName: `${item.fileName.replace(/\.\w{1,5}$/, '')}.jpg`, mimeType: 'image/jpeg', inline: true };
}

// Metadata can say where something was taken, so copies without any stand in for the originals of images and videos.
const CLIENT_DOWNLOADS = { image: 'preview', video: 'clientCopy' };
const downloadFor = (item) => CLIENT_DOWNLOADS[item.kind] ?? 'original';

/** False while the copy is being made, and for good if it cannot be. */
export const clientsCanDownload = (item) => item.state === 'ready' && Object.hasOwn(item.parts, downloadFor(item));

export const openVariantForClients = (item, variant) =>
  variant === 'original' ? { ...openVariant(item, downloadFor(item)), inline: false } : openVariant(item, variant);

export const openMedia = async (mediaId, variant) => openVariant(await MediaItem.get(mediaId), variant);
