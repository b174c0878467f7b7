import { PAPER_MARGIN } from '@cleatbook/domain/reports/page';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Pdf } from '@/services/pdf';
import { sharedFile } from './sharing';

/** For iOS. Android takes them from the page's own style. */
const margins = { top: PAPER_MARGIN, right: PAPER_MARGIN, bottom: PAPER_MARGIN, left: PAPER_MARGIN };

export const pdf: Pdf = {
  async share({ title, html }) {
    // Android would otherwise print at the phone's text size, and run over the page.
    const { uri } = await printToFileAsync({ html, margins, textZoom: 100 });
    const named = sharedFile(`${title.replace(/[\\/:*?"<>|#%.[\]{}^`]/g, ' ').trim()}.pdf`);
    await new File(uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
  },
};
