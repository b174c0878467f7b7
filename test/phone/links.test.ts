import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { links } from '@cleatbook/mobile/src/services/phone/links';

const LINK = 'https://video.example/watch';

test('a link goes to the system, then to the browser in the app, and only then fails', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await links.open(LINK);
  expect(openURL).toHaveBeenCalledWith(LINK);
  expect(openBrowserAsync).not.toHaveBeenCalled();

  openURL.mockRejectedValue(new Error('No app can open it.'));
  await links.open(LINK);
  expect(openBrowserAsync).toHaveBeenCalledWith(LINK);

  jest.mocked(openBrowserAsync).mockRejectedValue(new Error('No browser.'));
  await expect(links.open(LINK)).rejects.toThrow();
});
