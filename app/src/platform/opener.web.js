export const OPEN_LABEL = 'Download';
export const SHARE_LABEL = 'Download';

export const forgetOpenedFiles = async () => {};

const SAVED_WITHIN_MS = 60_000;

const save = (href, fileName) => Object.assign(document.createElement('a'), { href, download: fileName }).click();

/** The page fetches the file, since a browser does not tell it of a download that fails. One too large to hold in memory has a `url`. */
export async function openFile({ url, fileName, download }) {
  if (url) return save(url, fileName);
  // As plain bytes, so that no browser would run a page or a drawing under the app's origin.
  const address = URL.createObjectURL(new Blob([await download()], { type: 'application/octet-stream' }));
  setTimeout(() => URL.revokeObjectURL(address), SAVED_WITHIN_MS);
  return save(address, fileName);
}

export const shareFile = openFile;
