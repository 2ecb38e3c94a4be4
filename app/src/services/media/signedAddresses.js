import { http } from '../network/http';

const PAGE_SIZE = 200;
// Addresses last five minutes. Their age is counted here, because the device's clock may not agree with the server's.
const FRESH_MS = 4 * 60_000;
const MOST_KNOWN = 10_000;

// Signed addresses stay out of the cached reads, so that they are never saved and a renewal redraws nothing.
const known = new Map();
const renewals = new Map();

/** What screens use of a MediaItem. */
export function withoutAddresses(item) {
  const { id, caseId, kind, fileName, mimeType, sizeBytes, caption, uploadedBy, uploadedAt, capturedAt, folderId, taskId, checklistItemId } = item;
  const links = { folderId, taskId, checklistItemId };
  const picture = { width: item.width, height: item.height, hasThumbnail: Boolean(item.thumbnailUrl) };
  return { id, caseId, kind, fileName, mimeType, sizeBytes, caption, uploadedBy, uploadedAt, capturedAt, ...links, ...picture };
}

export async function fetchMediaPage(caseId, cursor, options) {
  const { data, nextCursor } = await http.page(`/cases/${caseId}/media`, { cursor, limit: PAGE_SIZE }, options);
  for (const { id, thumbnailUrl, previewUrl } of data) {
    known.delete(id);
    known.set(id, { thumbnail: thumbnailUrl, preview: previewUrl, cursor, receivedAt: Date.now() });
    if (known.size > MOST_KNOWN) known.delete(known.keys().next().value);
  }
  return { data: data.map(withoutAddresses), nextCursor };
}

function freshAddress(id, variant) {
  const entry = known.get(id);
  return entry && Date.now() - entry.receivedAt < FRESH_MS ? entry[variant] : null;
}

// One request renews the addresses of a whole page, since its neighbours are about to be asked for.
function renewPage(caseId, cursor) {
  const key = `${caseId}/${cursor}`;
  if (!renewals.has(key))
    renewals.set(
      key,
      fetchMediaPage(caseId, cursor).finally(() => renewals.delete(key))
    );
  return renewals.get(key);
}

export const newAddress = async (id, variant) => (await http.get(`/media/${id}/download-url`, { variant })).url;

/** An address of an item's 'thumbnail' or 'preview'. Pass the address that was just `refused` to get another. */
export async function addressOf({ id, caseId }, variant, refused) {
  const usable = () => (freshAddress(id, variant) === refused ? null : freshAddress(id, variant));
  if (!usable() && caseId) await renewPage(caseId, known.get(id)?.cursor ?? null);
  return usable() ?? newAddress(id, variant);
}

export const forgetAddresses = () => known.clear();
