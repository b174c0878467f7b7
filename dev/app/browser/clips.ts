import { PIECE_CONTENT_TYPE } from '@cleatbook/domain/videos/clips';
import type { ClipAddress, Clips, ClipSource } from '@cleatbook/mobile/src/services/clips';
import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { chooseFile, downloadFile } from './sharing';

const FRAME_WIDTH = 480;

const files = createStore('clips', 'files');
const fileNamesByUri = new Map<string, string>();

/** A browser's player sends no headers, so a clip on the server is fetched whole. */
async function fetchBlob({ uri, headers }: ClipAddress, signal?: AbortSignal): Promise<Blob | undefined> {
  const response = await fetch(uri, { headers, signal });
  return response.ok ? response.blob() : undefined;
}

async function loadBlob(source: ClipSource, signal?: AbortSignal): Promise<Blob> {
  const blob = await (typeof source === 'string' ? get<Blob>(source, files) : fetchBlob(source, signal));
  if (!blob) throw new Error('The clip was not found.');
  return blob;
}

/** Undefined if the browser cannot decode `blob`. */
function inspectBlob<Result>(blob: Blob, read: (video: HTMLVideoElement) => Result): Promise<Result | undefined> {
  const video = Object.assign(document.createElement('video'), { src: URL.createObjectURL(blob), currentTime: 0.01 });
  return new Promise<Result | undefined>((resolve) => {
    video.onseeked = () => resolve(read(video));
    video.onerror = () => resolve(undefined);
  }).finally(() => URL.revokeObjectURL(video.src));
}

function drawFrame(video: HTMLVideoElement): { uri: string; width: number; height: number } {
  const [width, height] = [FRAME_WIDTH, (FRAME_WIDTH * video.videoHeight) / video.videoWidth];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(video, 0, 0, width, height);
  return { uri: canvas.toDataURL('image/jpeg'), width, height };
}

async function listNames(path: string): Promise<string[]> {
  return (await keys<string>(files)).filter((key) => `${key}/`.startsWith(`${path}/`));
}

async function saveAsDownload(uri: string): Promise<void> {
  downloadFile(uri, fileNamesByUri.get(uri) ?? 'Clip');
}

/** Clips are kept in IndexedDB and uploaded uncompressed. Sharing or saving one downloads it. */
export const clips: Clips = {
  async pick(name) {
    const file = await chooseFile('video/mp4,video/quicktime');
    if (!file) return undefined;
    await set(name, file, files);
    const durationSec = await inspectBlob(file, ({ duration }) => (Number.isFinite(duration) ? duration : undefined));
    return { durationSec };
  },
  compress: async () => {},
  getSize: async (name) => (await get<Blob>(name, files))?.size,
  async uploadPiece({ name, offset, byteCount }, { uri, headers = {} }, { onProgress, signal }) {
    const piece = (await loadBlob(name)).slice(offset, offset + byteCount, PIECE_CONTENT_TYPE);
    signal.throwIfAborted();
    // `fetch` reports no upload progress.
    const request = new XMLHttpRequest();
    request.open('POST', uri);
    for (const [header, value] of Object.entries(headers)) request.setRequestHeader(header, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    signal.addEventListener('abort', () => request.abort());
    return new Promise((resolve, reject) => {
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onloadend = () => reject(new Error('The request ended without a reply.'));
      request.send(piece);
    });
  },
  async download(from, fileName, { signal }) {
    const uri = URL.createObjectURL(await loadBlob(from, signal));
    fileNamesByUri.set(uri, fileName);
    return uri;
  },
  shareFile: saveAsDownload,
  requestPhotoAccess: async () => true,
  saveToPhotos: saveAsDownload,
  resolveSource: async (source) => ({ uri: URL.createObjectURL(await loadBlob(source)) }),
  createFrame: async (source) => inspectBlob(await loadBlob(source), drawFrame),
  listNames,
  remove: async (name) => delMany(await listNames(name), files),
  removeTemporaryFiles: async () => {},
};
