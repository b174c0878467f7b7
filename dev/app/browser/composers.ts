import type { Composers } from '@cleatbook/mobile/src/services/composers';
import { showSystemSheet } from './SystemSheet';

export const composers: Composers = {
  mail: ({ to, subject, body }) =>
    showSystemSheet({ title: 'New Email', lines: [`To: ${to}`, `Subject: ${subject}`, body] }),
  text: ({ to, body }) => showSystemSheet({ title: 'New Text', lines: [`To: ${to}`, body] }),
};
