// What the pickers, the resizer and transfers leave in the temporary folders when the app is closed on them, or never remove.
import { discard, listCache, listIosTemporary } from './files';

const ANDROID_PICK = /^rn_image_picker_lib_temp_/;
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i;

/** What Android's camera saved after `time`, as a picker gives it. Its file stays empty when no photo was taken. */
export async function findCameraPhotos(time) {
  // Android 7 keeps a file's time in whole seconds.
  const isPhoto = ({ name, size, savedAt }) => ANDROID_PICK.test(name) && size > 0 && savedAt >= time - (time % 1000);
  return (await listCache()).filter(isPhoto).map(({ source, savedAt }) => ({ source, fileName: null, mimeType: 'image/jpeg', madeAt: savedAt }));
}

export async function removeLeftovers(before) {
  // The system's own caches lie beside ours. In iOS's temporary folder a picked video keeps its name.
  const cached = (await listCache()).filter(({ name }) => ANDROID_PICK.test(name) || UUID.test(name));
  const temporary = (await listIosTemporary()).filter(({ isFolder }) => !isFolder);
  await Promise.all([...cached, ...temporary].filter(({ savedAt }) => savedAt <= before).map(({ source }) => discard(source)));
}
