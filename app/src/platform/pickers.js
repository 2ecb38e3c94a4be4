import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { MEDIA_LIMITS } from '@teamcase/domain/media';
import { Linking, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { sourceOfUri } from './files';

// Each picker resolves `{ files: [{ source, fileName, mimeType, madeAt }] }`, with no files when cancelled, or `{ denied: true }`.
// `fileName` is null where the system invents one, and `source` is null for a file that could not be read.

const NO_CAMERA = 'This device has no camera that the app can use.';

function fromImagePicker({ assets = [], errorCode, errorMessage }, { named }) {
  if (errorCode) throw new Error(errorCode === 'camera_unavailable' ? NO_CAMERA : (errorMessage ?? 'The photos could not be read. Try again.'));
  const files = assets.map(({ uri, fileName, type, timestamp }) => ({
    // iCloud did not deliver a photo that has no address.
    source: uri ? sourceOfUri(uri) : null,
    fileName: named ? fileName : null,
    mimeType: type,
    // The picker writes the zone as +0200, which is not the form that Date must understand.
    madeAt: timestamp ? Date.parse(timestamp.replace(/([+-]\d\d)(\d\d)$/, '$1:$2')) : null,
  }));
  return { files };
}

/** `beforeLeaving()` is awaited where the camera is another app, behind which this one may be closed. */
export async function takePhoto({ beforeLeaving }) {
  // The image picker does not ask: after a refusal, iOS would show a black viewfinder.
  const access = await request(Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA);
  if (access === RESULTS.UNAVAILABLE) throw new Error(NO_CAMERA);
  if (access !== RESULTS.GRANTED) return { denied: true };
  if (Platform.OS === 'android') await beforeLeaving();
  return fromImagePicker(await launchCamera({ mediaType: 'photo' }), { named: false });
}

export async function pickFromLibrary() {
  // It adds each item's date, for which iOS would ask for access to the whole library. A photo holds its date itself.
  const includeExtra = Platform.OS === 'android';
  const options = { mediaType: 'mixed', selectionLimit: MEDIA_LIMITS.batch, includeExtra, assetRepresentationMode: 'compatible' };
  return fromImagePicker(await launchImageLibrary(options), { named: Platform.OS === 'android' });
}

// Copied one by one under a plain name: two files of one batch may share theirs, and a name may be one that no path can hold.
async function copyDocument({ uri, name, type }) {
  const ending = /\.\w+$/.exec(name ?? '')?.[0] ?? '';
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: `picked${ending}` }], destination: 'cachesDirectory' });
  return { source: copy.status === 'success' ? sourceOfUri(copy.localUri) : null, fileName: name, mimeType: type, madeAt: null };
}

export async function pickFiles() {
  try {
    const documents = await pick({ allowMultiSelection: true });
    return { files: await Promise.all(documents.map(copyDocument)) };
  } catch (error) {
    if ([errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(error.code)) return { files: [] };
    throw error;
  }
}

export const openAppSettings = () => Linking.openSettings();

/** Files arrive by drop and paste in the browser only. */
export const watchIncomingFiles = () => () => {};
