import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../sharing';

export const sharing: Sharing = {
  async shareText(message, subject) {
    await Share.share({ message, title: subject }, { subject });
  },
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  async pickFile() {
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { name: asset.name, bytes: file.size, readText: () => file.text() };
  },
};
