import { download } from './downloads';
import { fileNameOf, sizeOfFiles, variantsOf } from './keptFiles';
import { newAddress } from './signedAddresses';

const NO_ROOM = 'This device has no room for all of its files.';

/**
 * Makes the kept files match `itemsByCase`, a Map of each kept case's items: removes what is no longer there, and fetches what is new.
 * A case whose items are not known yet has `undefined`. Resolves whether all is there.
 */
export async function fetchKeptFiles(kept, itemsByCase, signal) {
  const present = new Set(await kept.names());
  const namesOf = (item) => variantsOf(item).map((variant) => fileNameOf(item, variant));
  const wanted = new Set([...itemsByCase.values()].flatMap((items = []) => items.flatMap(namesOf)));
  const isUnknown = (caseId) => itemsByCase.has(caseId) && !itemsByCase.get(caseId);
  for (const name of present) if (!wanted.has(name) && !isUnknown(name.split('_')[0])) await kept.remove(name);

  const isMissing = (item) => !namesOf(item).every((name) => present.has(name));
  function report(caseId, failure) {
    const items = itemsByCase.get(caseId);
    const missing = items.filter(isMissing);
    const bytes = sizeOfFiles(items);
    kept.progress.set({ ...kept.progress.get(), [caseId]: { bytes, savedBytes: bytes - sizeOfFiles(missing), missing: missing.length, failure } });
  }

  async function fetchItem(item) {
    for (const variant of variantsOf(item).filter((each) => !present.has(fileNameOf(item, each)))) {
      const source = await download(await newAddress(item.id, variant), { signal });
      await kept.save(fileNameOf(item, variant), source).catch(() => Promise.reject(new Error(NO_ROOM)));
      present.add(fileNameOf(item, variant));
    }
  }

  const known = [...itemsByCase].filter(([, items]) => items);
  known.forEach(([caseId]) => report(caseId));
  let isWhole = true;
  for (const [caseId, items] of known) {
    let failure;
    for (const item of items.filter(isMissing)) {
      if (signal.aborted) return false;
      try {
        await fetchItem(item);
      } catch (error) {
        if (error.unreachable || signal.aborted) return false;
        // One that the server refuses must not hold up the others.
        failure = error.status ? `${item.fileName} was not downloaded. ${error.message}` : error.message;
        isWhole = false;
      }
      report(caseId, failure);
      // Each further download would be thrown away.
      if (failure === NO_ROOM) return true;
    }
  }
  return isWhole;
}
