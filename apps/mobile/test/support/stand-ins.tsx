// The native modules, behaving as their source does where that is easy to get wrong.
jest.mock('expo-sqlite', () => require('./storage').sqlite);
jest.mock('expo-sqlite/kv-store', () => require('./storage').keyValueStore);
jest.mock('expo-file-system', () => require('./storage').fileSystem);
jest.mock('expo-secure-store', () => require('./storage').secureStore);
jest.mock('expo-image-picker', () => require('./media').imagePicker);
jest.mock('expo-image-manipulator', () => require('./media').imageManipulator);
jest.mock('expo-document-picker', () => require('./media').documentPicker);
jest.mock('expo-sharing', () => require('./media').sharing);
jest.mock('expo-location', () => require('./sensors').location);
jest.mock('expo-task-manager', () => require('./sensors').taskManager);
jest.mock('expo-notifications', () => require('./sensors').notifications);
jest.mock('expo-network', () => require('./network').network);
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (algorithm, bytes) =>
    new Uint8Array(require('node:crypto').createHash(algorithm).update(bytes).digest()).buffer,
}));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireOptionalNativeModule = (name) =>
    name === 'ICloud' ? require('./phone').phone.cloud : expo.requireOptionalNativeModule(name);
  return { ...expo, requireOptionalNativeModule };
});
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'doglife', extra: { eas: { projectId: 'project' } } } },
}));
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'Map',
  Marker: 'Marker',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DatePicker',
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

require('../../../../test/support/like-hermes');
// A phone's only streams are the ones that Expo puts in the bundle.
for (const name of ['CompressionStream', 'DecompressionStream', 'WebAssembly'])
  delete globalThis[name];
require('expo/virtual/streams');
