import { Share } from 'react-native';

jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
jest.doMock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.doMock('expo-mail-composer', () => ({ composeAsync: jest.fn(async () => ({ status: 'cancelled' })) }));
jest.doMock('expo-sms', () => ({ sendSMSAsync: jest.fn(async () => ({ result: 'cancelled' })) }));

jest.doMock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

jest.doMock('expo-print', () => ({
  printToFileAsync: jest.fn(async ({ html }) => {
    const { File, Paths } = require('expo-file-system');
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  }),
}));

jest.doMock('expo-asset', () => {
  const actual = jest.requireActual('expo-asset');
  actual.Asset.loadAsync = async () => {
    const { File, Paths } = require('expo-file-system');
    const file = new File(Paths.cache, 'asset.ttf');
    file.write('font');
    return [{ localUri: file.uri }];
  };
  return actual;
});
