// The library's own JavaScript, over a stand-in for its native module.
jest.doMock('../../node_modules/react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: { shouldStartLoadWithLockIdentifier: jest.fn() },
}));

module.exports = jest.requireActual('react-native-webview');
