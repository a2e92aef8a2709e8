// Replaces the native image libraries with the doubles behind `photoLibrary`.
jest.mock(
  'react-native-image-picker',
  () => require('../support/photo_library').imagePickerDouble,
);
jest.mock(
  'react-native-image-crop-picker',
  () => require('../support/photo_library').cropPickerDouble,
);
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../support/photo_library').fileSystemDouble,
);
