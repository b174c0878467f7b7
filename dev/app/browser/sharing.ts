import type { Sharing } from '@cleatbook/mobile/src/services/sharing';
import { captureRef } from 'react-native-view-shot';
import { showSystemSheet } from './SystemSheet';

export function chooseFile(accept = ''): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export function downloadFile(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export const sharing: Sharing = {
  shareText: (text) => showSystemSheet({ title: 'Share', lines: [text] }),
  async shareFile({ name, mimeType, text }) {
    downloadFile(URL.createObjectURL(new Blob([text].flat(), { type: mimeType })), name);
  },
  async shareView(view, fileName) {
    downloadFile(await captureRef(view, { result: 'data-uri' }), fileName);
  },
  async pickFile() {
    const file = await chooseFile();
    return file && { name: file.name, bytes: file.size, readText: () => file.text() };
  },
  // A page keeps no copy of a download or of a chosen file.
  forgetFiles() {},
};
