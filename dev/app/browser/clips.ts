import type { ClipAddress, ClipPlace, Clips } from '@cleatbook/mobile/src/services/clips';
import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { chooseFile } from './sharing';

const FRAME_WIDTH = 480;

const files = createStore('clips', 'files');

/** A browser's player sends no headers, so a clip on the server is fetched whole. */
async function download({ uri, headers }: ClipAddress): Promise<Blob | undefined> {
  const response = await fetch(uri, { headers });
  return response.ok ? response.blob() : undefined;
}

async function blobAt(place: ClipPlace): Promise<Blob> {
  const blob = await (typeof place === 'string' ? get<Blob>(place, files) : download(place));
  if (!blob) throw new Error('The clip is not there.');
  return blob;
}

/** Nothing when the browser cannot decode the clip. */
function inspect<Finding>(blob: Blob, look: (video: HTMLVideoElement) => Finding): Promise<Finding | undefined> {
  const video = Object.assign(document.createElement('video'), { src: URL.createObjectURL(blob), currentTime: 0.01 });
  return new Promise<Finding | undefined>((resolve) => {
    video.onseeked = () => resolve(look(video));
    video.onerror = () => resolve(undefined);
  }).finally(() => URL.revokeObjectURL(video.src));
}

function drawFrame(video: HTMLVideoElement): string {
  const [width, height] = [FRAME_WIDTH, (FRAME_WIDTH * video.videoHeight) / video.videoWidth];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(video, 0, 0, width, height);
  return canvas.toDataURL('image/jpeg');
}

/** Clips are kept in IndexedDB, and go up as they are. */
export const clips: Clips = {
  async pick(name) {
    const file = await chooseFile('video/mp4,video/quicktime');
    if (!file) return undefined;
    await set(name, file, files);
    return { seconds: await inspect(file, ({ duration }) => (Number.isFinite(duration) ? duration : undefined)) };
  },
  compress: async () => {},
  bytes: async (name) => (await get<Blob>(name, files))?.size,
  async upload(name, { uri, headers = {} }, onProgress, signal) {
    const form = new FormData();
    form.set('file', await blobAt(name), 'clip');
    signal.throwIfAborted();
    // `fetch` reports no upload progress.
    const request = new XMLHttpRequest();
    request.open('POST', uri);
    for (const [header, value] of Object.entries(headers)) request.setRequestHeader(header, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    signal.addEventListener('abort', () => request.abort());
    return new Promise((resolve, reject) => {
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error('The upload broke off.'));
      request.send(form);
    });
  },
  source: async (place) => ({ uri: URL.createObjectURL(await blobAt(place)) }),
  frame: async (place) => inspect(await blobAt(place), drawFrame),
  async remove(name) {
    const within = (await keys<string>(files)).filter((key) => `${key}/`.startsWith(`${name}/`));
    await delMany(within, files);
  },
};
