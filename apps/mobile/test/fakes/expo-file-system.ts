// The library's own JavaScript, over a stand-in for its native half.
jest.doMock('../../node_modules/expo-file-system/build/ExpoFileSystem', () => ({
  __esModule: true,
  default: require('./file-system/native-module').nativeModule,
}));

module.exports = jest.requireActual('expo-file-system');
