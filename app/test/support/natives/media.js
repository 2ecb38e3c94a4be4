const { NativeModules } = require('react-native');

// Only the native halves are replaced, so each library's own JavaScript runs. They load on first use: most tests need none.
const mockLazily = (file, name) => new Proxy({}, { get: (_target, method) => require(`../device/${file}`)[name][method] });

NativeModules.ImagePicker = mockLazily('pickers', 'imagePicker');
NativeModules.ImageResizer = mockLazily('resizer', 'imageResizer');

jest.mock('../../../../node_modules/@react-native-documents/picker/lib/module/spec/NativeDocumentPicker', () => ({
  NativeDocumentPicker: mockLazily('pickers', 'documentPicker'),
}));

jest.mock('../../../../node_modules/react-native-permissions/dist/commonjs/specs/NativeRNPermissions', () => mockLazily('pickers', 'permissions'));

jest.mock('react-native-blob-util/utils/nativeModule', () => {
  const { disk } = require('../device/disk');
  const { events, network } = require('../device/network');
  const native = Object.assign(disk, network);
  return { getNativeModule: () => native, requireNativeModule: () => native, getEventEmitter: () => events };
});
