import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '@/services/sharing';

const SHARED_FOLDER = 'Shared';
/** Where expo-document-picker puts its copy of a picked file. */
const PICKED_FOLDER = 'DocumentPicker';

/** Where to put a file for the share sheet, so that `forgetFiles` finds it. */
export function sharedFile(name: string): File {
  const folder = new Directory(Paths.cache, SHARED_FOLDER);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export const sharing: Sharing = {
  async shareText(message, subject) {
    await Share.share({ message, title: subject }, { subject });
  },
  async shareFile({ name, mimeType, text }) {
    const file = sharedFile(name);
    file.create({ overwrite: true });
    for (const part of [text].flat()) {
      file.write(part, { append: true });
      // `write` is synchronous, so input and rendering get a turn between two parts.
      await new Promise((resolve) => setTimeout(resolve));
    }
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  async shareView(view, fileName) {
    // Android returns a file URI and iOS a bare path.
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    const capturedFile = new File(location.startsWith('/') ? `file://${location}` : location);
    const file = sharedFile(fileName);
    await capturedFile.move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
  async pickFile() {
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { name: asset.name, bytes: file.size, readText: () => file.text() };
  },
  forgetFiles() {
    for (const name of [SHARED_FOLDER, PICKED_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
