import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { ClipAddress, ClipPlace, Clips, OnProgress } from '@/services/clips';
import { firstFrame } from './clip-frame';

/** Answers with the address of a new file, or with the same one when it made none. */
export type Compressor = (uri: string, onProgress: OnProgress) => Promise<string>;

const COMPRESSED = 'compressed.mp4';

/** iOS moves the documents folder at each update, so its path is never stored. */
const folderOf = (name: string): Directory => new Directory(Paths.document, 'clips', name);

/** The original goes only once its copy is whole, so while there are two files it is the one to trust. */
function findFile(name: string): File | undefined {
  const folder = folderOf(name);
  const files = folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
  return files.find((file) => file.name !== COMPRESSED) ?? files[0];
}

const fileOf = (name: string): File => findFile(name) ?? new File(folderOf(name), COMPRESSED);
const addressOf = (place: ClipPlace): ClipAddress => (typeof place === 'string' ? { uri: fileOf(place).uri } : place);

export function createClips(compressor: Compressor): Clips {
  return {
    async pick(name) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['videos'],
        // Otherwise iOS first converts the whole clip, with the user waiting.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
        shouldDownloadFromNetwork: true,
      });
      const [asset] = assets ?? [];
      if (!asset) return undefined;
      const [picked, folder] = [new File(asset.uri), folderOf(name)];
      folder.create({ intermediates: true, idempotent: true });
      await picked.move(new File(folder, `original${picked.extension}`));
      return { seconds: asset.duration ? asset.duration / 1000 : undefined };
    },
    async compress(name, onProgress) {
      const original = fileOf(name);
      if (original.name === COMPRESSED) return;
      const copy = new File(await compressor(original.uri, onProgress));
      if (copy.name === original.name) return;
      if (copy.size === 0 || copy.size >= original.size || !original.exists) return copy.delete();
      await copy.move(new File(folderOf(name), COMPRESSED), { overwrite: true });
      original.delete();
    },
    bytes: async (name) => findFile(name)?.size,
    upload: async (name, { uri, headers }, onProgress, signal) =>
      fileOf(name).upload(uri, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
      }),
    source: async (place) => addressOf(place),
    frame: async (place) => firstFrame(addressOf(place)),
    async remove(name) {
      const folder = folderOf(name);
      if (folder.exists) folder.delete();
    },
  };
}
