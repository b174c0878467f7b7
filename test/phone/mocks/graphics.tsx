jest.doMock('expo-linear-gradient', () => ({ LinearGradient: 'LinearGradient' }));

// The real component draws ten digits a column, and labels the whole with the formatted number.
jest.doMock('number-flow-react-native', () => {
  const { Text } = require('react-native');
  return {
    NumberFlow: ({ value, format, locales, prefix = '', suffix = '', style }: any) => (
      <Text style={style}>{prefix + value.toLocaleString(locales ?? 'en-US', format) + suffix}</Text>
    ),
  };
});

jest.doMock('react-native-view-shot', () => {
  const { File, Paths } = require('expo-file-system');
  return {
    captureRef: jest.fn(async () => {
      const file = new File(Paths.cache, 'capture.png');
      file.write('PNG');
      return file.uri;
    }),
    releaseCapture: jest.fn(),
  };
});
