// The cases that a person chose to keep on the device with their files, and those files.
import { discard, fileStore } from '../../platform/files';
import { createStore } from '../common/createStore';
import { deviceStore } from '../device/deviceStore';

export const MOST_KEPT_CASES = 100;
// Any device draws these as they are, so they need no preview beside them.
const PLAIN_PICTURE = { types: ['image/jpeg', 'image/png', 'image/webp'], pixels: 16_000_000 };

const isPlainPicture = ({ mimeType, width, height }) => PLAIN_PICTURE.types.includes(mimeType) && width * height <= PLAIN_PICTURE.pixels;

/** The variants that make an item whole offline. */
export const variantsOf = (item) => (item.hasThumbnail && !isPlainPicture(item) ? ['original', 'preview'] : ['original']);

export const sizeOfFiles = (items) => items.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

// iOS loads an image file only when its name has an ending, whichever it is.
export const fileNameOf = ({ caseId, id }, variant) => `${caseId}_${id}_${variant}.jpg`;

function openKeptFiles(memberId) {
  const folder = `kept/${memberId}`;
  const shelf = deviceStore(memberId, 'kept');
  const caseIds = createStore([]);
  let isWiped = false;

  /** From storage each time, since another tab may have changed them. */
  async function load() {
    const stored = await shelf.keys();
    if (stored.join() !== caseIds.get().join()) caseIds.set(stored);
    return stored;
  }

  return {
    caseIds,
    /** `{ bytes, savedBytes, missing, failure }` by case id. */
    progress: createStore({}),
    load,
    async keep(caseId) {
      if ((await load()).length >= MOST_KEPT_CASES) throw new Error(`A device keeps up to ${MOST_KEPT_CASES} cases. Remove one in Settings first.`);
      fileStore.askToPersist();
      await shelf.set(caseId, true);
      await load();
    },
    release: (caseId) => shelf.remove(caseId).then(load),
    /** The source of a kept 'original' or 'preview', or null. */
    find: (item, variant) => fileStore.find(folder, fileNameOf(item, variantsOf(item).includes(variant) ? variant : 'original')),
    names: async () => (await fileStore.list(folder)).map(({ name }) => name),
    remove: (name) => fileStore.remove(folder, name),
    async save(name, source) {
      await fileStore.keep(folder, name, source).finally(() => discard(source));
      if (isWiped) await fileStore.remove(folder, name);
    },
    async wipe() {
      isWiped = true;
      await Promise.all([shelf.clear(), fileStore.clear(folder)]);
    },
  };
}

const byMember = new Map();

export function keptFilesOf(memberId) {
  if (!byMember.has(memberId)) byMember.set(memberId, openKeptFiles(memberId));
  return byMember.get(memberId);
}

export function wipeKeptFiles(memberId) {
  const kept = keptFilesOf(memberId);
  byMember.delete(memberId);
  return kept.wipe();
}
