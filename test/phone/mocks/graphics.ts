jest.doMock('expo-linear-gradient', () => ({ LinearGradient: 'LinearGradient' }));

jest.doMock('react-native-view-shot', () => {
  const { File, Paths } = require('expo-file-system');
  return {
    captureRef: jest.fn(async () => {
      const file = new File(Paths.cache, 'capture.png');
      file.write('PNG');
      // iOS returns a bare path.
      return require('react-native').Platform.OS === 'ios' ? file.uri.replace('file://', '') : file.uri;
    }),
    releaseCapture: jest.fn(),
  };
});
