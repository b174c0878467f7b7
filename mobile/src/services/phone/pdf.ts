import { PAPER_MARGIN, PAPER_SIZES, type PrintDocument } from '@cleatbook/domain/reports/print';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { composeAsync } from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { embedFonts, type Pdf } from '@/services/pdf';
import { sharedFile } from './sharing';

/** For iOS. Android takes them from the page's own style. */
const margins = { top: PAPER_MARGIN, right: PAPER_MARGIN, bottom: PAPER_MARGIN, left: PAPER_MARGIN };

/** The web view that prints on iOS cannot load a file URL. */
async function readAsDataUrl(fontAsset: number): Promise<string> {
  const [asset] = await Asset.loadAsync(fontAsset);
  if (!asset?.localUri) throw new Error(`Font asset ${fontAsset} has no localUri.`);
  return `data:font/ttf;base64,${await new File(asset.localUri).base64()}`;
}

/** Returns the URI of the printed file. */
async function printDocument({ title, html, paperSize }: PrintDocument): Promise<string> {
  // The page is complete in the system's fonts too.
  const htmlWithFonts = await embedFonts(html, readAsDataUrl).catch(() => html);
  // Without `textZoom`, Android would print at the phone's text size, and run over the page.
  const { uri } = await printToFileAsync({ html: htmlWithFonts, ...PAPER_SIZES[paperSize], margins, textZoom: 100 });
  const namedFile = sharedFile(`${title.replace(/[\\/:*?"<>|#%.[\]{}^`]/g, ' ').trim()}.pdf`);
  await new File(uri).move(namedFile, { overwrite: true });
  return namedFile.uri;
}

function sharePdf(uri: string, dialogTitle: string): Promise<void> {
  return shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle });
}

/** The composer on iOS needs an account in Apple Mail. Its share sheet hands any other mail app the subject and body too. */
async function shareAsMail(uri: string, { subject, body }: Parameters<Pdf['mail']>[1]): Promise<void> {
  if (Platform.OS === 'ios') await Share.share({ url: uri, message: body }, { subject });
  else await sharePdf(uri, subject);
}

export const pdf: Pdf = {
  async share(document) {
    await sharePdf(await printDocument(document), document.title);
  },
  async mail(document, message) {
    const uri = await printDocument(document);
    await composeAsync({ ...message, attachments: [uri] }).catch(() => shareAsMail(uri, message));
  },
};
