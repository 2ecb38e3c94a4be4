// react-native-share. On Android it can hand over only files in the app's cache.
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { disk } from './disk';

export default {
  open: jest.fn(async ({ url }) => {
    const isHidden = Platform.OS === 'android' && url?.startsWith('file:') && !fileURLToPath(url).startsWith(disk.getConstants().CacheDir);
    if (isHidden) throw new Error('Failed to find configured root that contains the file');
    return { success: true };
  }),
};
