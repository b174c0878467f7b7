import type { Pdf } from '@cleatbook/mobile/src/services/pdf';
import { showSystemSheet } from './SystemSheet';

export const pdf: Pdf = {
  share: ({ title, html }) =>
    showSystemSheet({
      title: 'Share',
      lines: [`${title}.pdf`],
      action: {
        title: 'Open to Print',
        onPress: () => void window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' }))),
      },
    }),
};
