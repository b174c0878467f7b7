import { composeAsync } from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sendSMSAsync } from 'expo-sms';
import { File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';
import { composers } from '@cleatbook/mobile/src/services/phone/composers';
import { pdf } from '@cleatbook/mobile/src/services/phone/pdf';
import { sharedFile } from '@cleatbook/mobile/src/services/phone/sharing';

const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
const mail = { to: 'rivera@club.example', subject: 'Report', body: 'By mail' };
const text = { to: '+12015550123', body: 'By text' };
const document = { title: 'Profile', html: '<head></head>', paperSize: 'a4' } as const;
const message = { subject: 'Sam, Class of 2029', body: 'Dear Coach,' };

beforeEach(() => jest.clearAllMocks());

test('the composers open filled in', async () => {
  await composers.mail(mail);
  await composers.text(text);
  expect(composeAsync).toHaveBeenCalledWith({ recipients: [mail.to], subject: 'Report', body: 'By mail' });
  expect(sendSMSAsync).toHaveBeenCalledWith(text.to, 'By text');
  expect(share).not.toHaveBeenCalled();
});

test('a phone without a composer gets the share sheet', async () => {
  jest.mocked(composeAsync).mockRejectedValueOnce(new Error('No mail account'));
  jest.mocked(sendSMSAsync).mockRejectedValueOnce(new Error('No messaging app'));
  await composers.mail(mail);
  await composers.text(text);
  expect(share.mock.calls.map(([{ message }]) => message)).toEqual(['By mail', 'By text']);
});

test('a PDF is shared under its title, which cannot leave its folder, in place of the last one', async () => {
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const printed = new File(Paths.cache, 'printed.pdf');
    printed.write(options!.html!);
    return { uri: printed.uri, numberOfPages: 1 };
  });
  for (const html of ['first', 'second']) await pdf.share({ ...document, title: '../Zoë’s profile', html });
  const named = sharedFile('Zoë’s profile.pdf');
  expect(shareAsync).toHaveBeenLastCalledWith(named.uri, expect.objectContaining({ mimeType: 'application/pdf' }));
  expect(await named.text()).toBe('second');
});

test('a PDF is printed at its paper size', async () => {
  await pdf.share(document);
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
});

test('a PDF embeds the app’s fonts', async () => {
  await pdf.share(document);
  expect(await sharedFile('Profile.pdf').text()).toMatch(/font-family: 'Nunito'[^}]+base64,Zm9udA==/);
});

test('a mailed PDF is attached under the given subject', async () => {
  await pdf.mail(document, message);
  expect(composeAsync).toHaveBeenCalledWith({ ...message, attachments: [sharedFile('Profile.pdf').uri] });
});

test('a PDF goes to the share sheet on a phone with no mail account', async () => {
  jest.mocked(composeAsync).mockRejectedValueOnce(new Error('No mail account'));
  await pdf.mail(document, message);
  const { uri } = sharedFile('Profile.pdf');
  if (Platform.OS === 'ios')
    expect(share).toHaveBeenCalledWith({ url: uri, message: message.body }, { subject: message.subject });
  else expect(shareAsync).toHaveBeenCalledWith(uri, expect.anything());
});
