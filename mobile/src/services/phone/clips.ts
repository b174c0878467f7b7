import { PIECE_CONTENT_TYPE } from '@cleatbook/domain/videos/clips';
import { type CompressionOptions, getCompressionOptions, hasSameDuration } from '@cleatbook/domain/videos/compression';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import type { ClipAddress, ClipPiece, Clips, ClipSource, ProgressListener } from '@/services/clips';
import { inspectClip } from './clip-inspection';

/** Returns the URI of a new file, or `uri` if it made none. */
export type Compressor = (uri: string, options: CompressionOptions, onProgress: ProgressListener) => Promise<string>;

const COMPRESSED_FILE_NAME = 'compressed.mp4';
const TRANSFER_DIRECTORY_NAME = 'ClipTransfers';
/** In the cache: our own, expo-file-system's multipart bodies on iOS, and expo-image-picker's copies. */
const TEMPORARY_DIRECTORY_NAMES = [TRANSFER_DIRECTORY_NAME, 'uploads', 'ImagePicker'];

/** iOS moves the documents directory at each update, so its path is never stored. */
const getClipDirectory = (name: string): Directory => new Directory(Paths.document, 'clips', name);
const getTransferDirectory = (): Directory => new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME);
const listEntries = (directory: Directory): (File | Directory)[] => (directory.exists ? directory.list() : []);

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The original is deleted only once its copy is whole, so while there are two files it is the one to trust. */
function findFile(name: string): File | undefined {
  const files = listEntries(getClipDirectory(name)).filter((entry) => entry instanceof File);
  return files.find((file) => file.name !== COMPRESSED_FILE_NAME) ?? files[0];
}

function getFile(name: string): File {
  return findFile(name) ?? new File(getClipDirectory(name), COMPRESSED_FILE_NAME);
}

function getAddress(source: ClipSource): ClipAddress {
  return typeof source === 'string' ? { uri: getFile(source).uri } : source;
}

/** A file that does not exist yet, in a new directory of its own. */
function createTransferFile(fileName: string): File {
  const directory = new Directory(getTransferDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

/** `File.slice` would load the whole clip. */
function readPiece({ name, offset, byteCount }: ClipPiece): Uint8Array {
  const handle = getFile(name).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

async function compressClip(compressor: Compressor, name: string, onProgress: ProgressListener): Promise<void> {
  const original = getFile(name);
  if (original.name === COMPRESSED_FILE_NAME) return;
  const originalInfo = await inspectClip({ uri: original.uri });
  const copyUri = await compressor(original.uri, getCompressionOptions(originalInfo), onProgress);
  const copy = new File(copyUri);
  // iOS returns the original when its export fails or is interrupted.
  if (copy.name === original.name) throw new Error('The compressor returned its input.');
  try {
    // Android returns an empty or truncated file when its encoder fails.
    const copyInfo = await inspectClip({ uri: copy.uri });
    if (!copyInfo.frame || !hasSameDuration(copyInfo, originalInfo))
      throw new Error('The compressed copy has no frame, or a different duration from the original.');
    if (copy.size >= original.size || !original.exists) return;
    await copy.move(new File(getClipDirectory(name), COMPRESSED_FILE_NAME), { overwrite: true });
    original.delete();
  } finally {
    deleteIfExists(new File(copyUri));
  }
}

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
      const pickedFile = new File(asset.uri);
      const directory = getClipDirectory(name);
      directory.create({ intermediates: true, idempotent: true });
      await pickedFile.move(new File(directory, `original${pickedFile.extension}`));
      return { durationSec: asset.duration ? asset.duration / 1000 : undefined };
    },
    compress: (name, onProgress) => compressClip(compressor, name, onProgress),
    getSize: async (name) => findFile(name)?.size,
    async uploadPiece(piece, { uri, headers }, { onProgress, signal }) {
      const clipFile = getFile(piece.name);
      const pieceFile = piece.byteCount < clipFile.size ? createTransferFile('piece') : undefined;
      try {
        pieceFile?.write(readPiece(piece));
        return await (pieceFile ?? clipFile).upload(uri, {
          headers: { ...headers, 'Content-Type': PIECE_CONTENT_TYPE },
          // iOS continues a whole clip after the user leaves the app. A piece takes seconds, and must fail promptly.
          sessionType: pieceFile ? 'foreground' : 'background',
          signal,
          onProgress: ({ bytesSent }) => onProgress(bytesSent / piece.byteCount),
        });
      } finally {
        if (pieceFile) deleteIfExists(pieceFile.parentDirectory);
      }
    },
    async download({ uri, headers }, fileName, { onProgress, signal }) {
      const file = createTransferFile(fileName);
      try {
        await File.downloadFileAsync(uri, file, {
          headers,
          signal,
          onProgress: ({ bytesWritten, totalBytes }) => onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
        });
        return file.uri;
      } catch (error) {
        deleteIfExists(file.parentDirectory);
        throw error;
      }
    },
    shareFile: (uri) => shareAsync(uri, { mimeType: 'video/mp4', UTI: 'public.mpeg-4' }),
    requestPhotoAccess: async () => (await requestPermissionsAsync(true)).granted,
    async saveToPhotos(uri) {
      try {
        await Asset.create(uri);
      } finally {
        if (uri.startsWith(getTransferDirectory().uri)) deleteIfExists(new File(uri).parentDirectory);
      }
    },
    resolveSource: async (source) => getAddress(source),
    createFrame: async (source) => (await inspectClip(getAddress(source))).frame,
    listNames: async (directory) => listEntries(getClipDirectory(directory)).map(({ name }) => `${directory}/${name}`),
    remove: async (name) => deleteIfExists(getClipDirectory(name)),
    async removeTemporaryFiles() {
      // Android's compressor writes straight into the cache.
      const isTemporary = ({ name }: File | Directory): boolean =>
        TEMPORARY_DIRECTORY_NAMES.includes(name) || name.endsWith('.mp4');
      listEntries(Paths.cache).filter(isTemporary).forEach(deleteIfExists);
    },
  };
}
