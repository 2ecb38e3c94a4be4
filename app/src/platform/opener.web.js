export const OPEN_LABEL = 'Download';

export const forgetOpenedFiles = async () => {};

export async function openFile({ url, fileName }) {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}
