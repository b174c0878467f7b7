import { embedFonts, type Pdf } from '@cleatbook/mobile/src/services/pdf';
import { Asset } from 'expo-asset';
import { showSystemSheet } from './SystemSheet';

async function getFontUrl(asset: number): Promise<string> {
  return new URL(Asset.fromModule(asset).uri, window.location.origin).href;
}

async function showPrintSheet(title: string, lines: string[], html: string): Promise<void> {
  const page = new Blob([await embedFonts(html, getFontUrl)], { type: 'text/html' });
  const action = { title: 'Open to Print', onPress: () => void window.open(URL.createObjectURL(page)) };
  await showSystemSheet({ title, lines, action });
}

export const pdf: Pdf = {
  share: ({ title, html }) => showPrintSheet('Share', [`${title}.pdf`], html),
  mail: ({ title, html }, { subject, body }) =>
    showPrintSheet('New Email', [`Subject: ${subject}`, body, `${title}.pdf`], html),
};
