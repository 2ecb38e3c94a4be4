import { readCameraClock } from '@teamcase/domain/cameraClock';
import { readStart } from '../../platform/files';

const SEARCHED_BYTES = 256 * 1024;

/** When a photo was taken, in milliseconds, or null. A camera that names no zone is taken to be in the device's. */
export async function readCaptureTime(source) {
  const taken = readCameraClock(await readStart(source, SEARCHED_BYTES));
  return (taken && Date.parse(taken.time + (taken.offset ?? ''))) || null;
}
