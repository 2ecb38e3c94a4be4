import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { discard, uriOf } from './files';

// In the cache, which is the only one of the app's folders that react-native-share can hand to another Android app.
const folder = () => `${BlobUtil.fs.dirs.CacheDir}/opened`;
// A file system takes 255 bytes, and a letter takes up to four.
const LONGEST_NAME = 60;

export const OPEN_LABEL = 'Open';
export const SHARE_LABEL = 'Share';

export const forgetOpenedFiles = () => discard(folder());

const offer = (path, mimeType) => Share.open({ url: uriOf(path), type: mimeType, failOnCancel: false });

/** The path of the downloaded file, under its own name. */
async function fetchNamed({ fileName, download }) {
  const source = await download();
  await forgetOpenedFiles();
  // iOS reads the path as an address, which a question mark would end.
  const name = [...fileName.replace(/[/\\?]|^\.+/g, '_')].slice(-LONGEST_NAME).join('');
  const path = `${folder()}/${name}`;
  try {
    await BlobUtil.fs.mkdir(folder());
    await BlobUtil.fs.mv(source, path);
  } finally {
    await discard(source);
  }
  return path;
}

/** Hands a file to the system's viewer, from which it can also be saved or shared. `download()` fetches it from `url`. */
export async function openFile({ mimeType, ...file }) {
  const path = await fetchNamed(file);
  const viewing = Platform.OS === 'ios' ? BlobUtil.ios.presentPreview(path) : BlobUtil.android.actionViewIntent(path, mimeType);
  // No app on the phone shows this type, but one may still take it.
  await viewing.catch(() => offer(path, mimeType));
}

/** Like `openFile`, for a file that is made to be sent: it goes straight to the share sheet. */
export const shareFile = async (file) => offer(await fetchNamed(file), file.mimeType);
