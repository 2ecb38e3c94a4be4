import pLimit from 'p-limit';
import { discard, fileStore, releaseUri, sourcesAreInMemory, uriOf } from '../../platform/files';
import { forgetOpenedFiles } from '../../platform/opener';
import { ignore } from '../../utils/ignore';
import { addressOf, forgetAddresses } from './signedAddresses';
import { download } from './downloads';

export const THUMBNAIL_LIMITS = { onDevice: 5000, inMemory: 1200, savesBetweenTrims: 100 };

// Leaves a browser some of its six connections for everything else.
const inDownloadTurn = pLimit(4);
const shelves = new Map();

async function fetchThumbnail(item) {
  const url = item.thumbnailUrl ?? (await addressOf(item, 'thumbnail'));
  try {
    return await download(url);
  } catch (error) {
    if (error.unreachable) throw error;
    return download(await addressOf(item, 'thumbnail', url));
  }
}

const askForAddresses = (items) => Promise.allSettled(items.map((item) => addressOf(item, 'thumbnail')));

function openShelf(memberId) {
  const folder = `thumbnails/${memberId}`;
  // iOS loads an image file only when its name has an ending.
  const nameOf = (id) => `${id}.jpg`;
  const uris = new Map();
  const loads = new Map();
  // Known from the first save on. A browser makes reads wait for writes, so asking it about each missing picture would be slow.
  let savedNames = null;
  let saves = 0;
  let wiped = false;

  function dropUri(id) {
    if (uris.has(id)) releaseUri(uris.get(id));
    uris.delete(id);
  }

  function show(id, source) {
    if (!uris.has(id)) uris.set(id, uriOf(source));
    if (uris.size > THUMBNAIL_LIMITS.inMemory) dropUri(uris.keys().next().value);
  }

  async function remove(id) {
    dropUri(id);
    savedNames?.delete(nameOf(id));
    await fileStore.remove(folder, nameOf(id));
  }

  async function trim() {
    const newestFirst = (await fileStore.list(folder)).sort((a, b) => b.savedAt - a.savedAt);
    savedNames = new Set([...(savedNames ?? []), ...newestFirst.map(({ name }) => name)]);
    for (const { name } of newestFirst.slice(THUMBNAIL_LIMITS.onDevice)) await remove(name.replace(/\.jpg$/, ''));
  }

  async function keep(id, source) {
    // On a full disk the picture still shows, but not offline.
    const kept = await fileStore.keep(folder, nameOf(id), source).catch(() => null);
    if (kept) await discard(source);
    savedNames?.add(nameOf(id));
    if (wiped) await remove(id).catch(ignore);
    else if (saves++ % THUMBNAIL_LIMITS.savesBetweenTrims === 0) trim().catch(ignore);
    return kept ?? source;
  }

  const lacking = (items) => items.filter(({ id, hasThumbnail }) => hasThumbnail && !savedNames?.has(nameOf(id)));

  /** Resolves `{ source, kept }`, where `kept` is a promise of the saved copy. */
  async function findOrFetch(item, isWanted, neighbours) {
    const knownMissing = item.hasThumbnail && savedNames?.has(nameOf(item.id)) === false;
    const saved = knownMissing ? null : await fileStore.find(folder, nameOf(item.id));
    if (saved || !item.hasThumbnail) return { source: saved, kept: saved };
    // Asked for before the wait. Scrolling brings a few tiles at a time, so those that it will bring next share the request.
    if (neighbours && savedNames) askForAddresses(lacking(neighbours()));
    if (!item.thumbnailUrl) await addressOf(item, 'thumbnail');
    // What has scrolled out of sight while it waited is skipped.
    const fetched = await inDownloadTurn(() => (isWanted() && !wiped ? fetchThumbnail(item) : null));
    return { source: fetched, kept: fetched && keep(item.id, fetched) };
  }

  function obtain(item, isWanted, neighbours) {
    const key = `${item.id}/${item.hasThumbnail}`;
    if (!loads.has(key)) {
      const askers = [];
      loads.set(key, { askers, done: findOrFetch(item, () => askers.some((wants) => wants()), neighbours).finally(() => loads.delete(key)) });
    }
    loads.get(key).askers.push(isWanted);
    return loads.get(key).done;
  }

  return {
    /** The picture's local address, if it has been loaded. */
    peek: (id) => uris.get(id),
    /** `neighbours()` gives the items that are likely to be wanted next. */
    async load(item, isWanted, neighbours) {
      const { source, kept } = await obtain(item, isWanted, neighbours);
      const showable = sourcesAreInMemory ? source : await kept;
      if (showable && !wiped) show(item.id, showable);
    },
    /** Fetches those that are missing one by one, so that anything on screen gets in between. */
    async saveAhead(items, isWanted) {
      if (!savedNames) await trim();
      const missing = lacking(items);
      await askForAddresses(missing);
      for (const item of missing) {
        // One that has been deleted meanwhile must not hold up the others.
        const obtained = isWanted() && (await obtain(item, isWanted).catch((error) => (error.status === 404 ? null : Promise.reject(error))));
        await obtained?.kept;
      }
    },
    /** For a picture made on this device, which then never needs downloading. */
    keep,
    async copy(id, newId) {
      const saved = await fileStore.find(folder, nameOf(id));
      if (saved) await keep(newId, saved);
    },
    remove,
    async wipe() {
      wiped = true;
      [...uris.keys()].forEach(dropUri);
      await fileStore.clear(folder);
    },
  };
}

/** A membership's thumbnails, kept on the device by media id. Past the limit the oldest go first. */
export function thumbnailsOf(memberId) {
  if (!shelves.has(memberId)) shelves.set(memberId, openShelf(memberId));
  return shelves.get(memberId);
}

export async function wipeThumbnails(memberId) {
  const shelf = thumbnailsOf(memberId);
  shelves.delete(memberId);
  forgetAddresses();
  await Promise.all([shelf.wipe(), forgetOpenedFiles()]);
}
