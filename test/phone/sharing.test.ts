import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { sharing } from '@cleatbook/mobile/src/services/phone/sharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a text goes to the share sheet with its subject', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await sharing.shareText('A key', 'Subject');
  expect(share).toHaveBeenCalledWith({ message: 'A key', title: 'Subject' }, { subject: 'Subject' });
});

test('an export is shared as a file, which is gone once the phone is cleared', async () => {
  await sharing.shareFile({ name: 'export.json', mimeType: 'application/json', text: '{"name":"Zoë"}' });
  const file = new File(jest.mocked(shareAsync).mock.calls[0]![0]);
  expect(await file.text()).toBe('{"name":"Zoë"}');
  sharing.forgetFiles();
  expect(file.exists).toBe(false);
});

test('a picked file can be read, and a cancel gives none', async () => {
  const file = new File(Paths.cache, 'picked.json');
  file.write('{}');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ name: 'export.json', uri: file.uri, lastModified: 0 }] })
    .mockResolvedValueOnce({ canceled: true, assets: null });
  const picked = await sharing.pickFile();
  expect([picked?.name, picked?.bytes, await picked?.readText()]).toEqual(['export.json', 2, '{}']);
  expect(await sharing.pickFile()).toBeUndefined();
});

test.each([
  ['a file URI', (uri: string) => uri],
  ['a bare path', (uri: string) => uri.replace('file://', '')],
])('a view that was captured to %s is shared as a named PNG', async (_name, getLocation) => {
  const capturedFile = new File(Paths.cache, 'capture.png');
  capturedFile.write('pixels');
  jest.mocked(captureRef).mockResolvedValueOnce(getLocation(capturedFile.uri));
  await sharing.shareView({} as View, 'ticket.png');
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(uri).toMatch(/^file:.*\/ticket\.png$/);
  expect(options).toMatchObject({ mimeType: 'image/png' });
  expect(await new File(uri).text()).toBe('pixels');
});
