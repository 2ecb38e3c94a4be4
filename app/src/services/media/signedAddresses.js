import DataLoader from 'dataloader';
import { SYNC_LIMITS } from '@teamcase/domain/sync';
import { http, RequestError } from '../network/http';

// Addresses last five minutes. Their age is counted here, because the device's clock may not agree with the server's.
const FRESH_MS = 4 * 60_000;
const MOST_KNOWN = 10_000;
const GATHER_MS = 10;
const SIGNED_TOGETHER_MS = 10_000;

// Signed addresses stay out of the cached reads, so that they are never saved and a renewal redraws nothing.
const known = new Map();

const SERVER_DETAILS = ['thumbnailUrl', 'previewUrl', 'urlsExpireAt', 'thumbnailKey', 'storageKey', 'orgId'];

/** A MediaItem as the device keeps it. */
export const withoutAddresses = (item) => ({
  ...Object.fromEntries(Object.entries(item).filter(([field]) => !SERVER_DETAILS.includes(field))),
  hasThumbnail: Boolean(item.thumbnailKey),
});

// The pictures that a screen wants in one moment share a request.
function addressLoader(variant) {
  async function fetchAll(ids) {
    const urls = new Map((await http.post('/media/download-urls', { ids, variant })).map(({ id, url }) => [id, url]));
    return ids.map((id) => urls.get(id) ?? new RequestError({ status: 404, code: 'not_found', message: 'The file no longer exists.' }));
  }
  return new DataLoader(fetchAll, { cache: false, maxBatchSize: SYNC_LIMITS.addresses, batchScheduleFn: (send) => setTimeout(send, GATHER_MS) });
}
const loaders = { thumbnail: addressLoader('thumbnail'), preview: addressLoader('preview') };

export const newAddress = async (id, variant) => (await http.get(`/media/${id}/download-url`, { variant })).url;

function ask(id, variant) {
  const key = `${id}/${variant}`;
  const entry = { id, variant, askedAt: Date.now(), url: loaders[variant].load(id) };
  entry.url.catch(() => known.get(key) === entry && known.delete(key));
  known.delete(key);
  known.set(key, entry);
  if (known.size > MOST_KNOWN) known.delete(known.keys().next().value);
  return entry.url;
}

/** An address of an item's 'thumbnail' or 'preview'. Pass the address that was just `refused` to get another. */
export async function addressOf({ id }, variant, refused) {
  const key = `${id}/${variant}`;
  const last = known.get(key);
  if (!last || Date.now() - last.askedAt >= FRESH_MS) return ask(id, variant);
  if ((await last.url) !== refused) return last.url;
  // Those that were signed with it have expired too, and would otherwise be refused and renewed one by one.
  const asOld = [...known.values()].filter((other) => other.variant === variant && Math.abs(other.askedAt - last.askedAt) < SIGNED_TOGETHER_MS);
  if (known.get(key) === last) for (const other of asOld) ask(other.id, variant);
  return known.get(key)?.url ?? ask(id, variant);
}

export const forgetAddresses = () => known.clear();
