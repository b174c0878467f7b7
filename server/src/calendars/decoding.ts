import { createCalendarError } from './errors';

/** Decodes `bytes` by the charset that `contentType` declares, or as UTF-8. */
export function decodeCalendar(bytes: Buffer, contentType = ''): string {
  const charset = /charset\s*=\s*["']?([\w-]+)/i.exec(contentType)?.[1] ?? 'utf-8';
  // RFC 5545 folds lines by octets, so a fold can fall inside a character.
  const joined = bytes.toString('latin1').replace(/(?<=[\x80-\xff])\r?\n[ \t](?=[\x80-\xbf])/g, '');
  try {
    // Without `stream`, Node 20 decodes windows-1252 as Latin-1, which has no curly quotes.
    return new TextDecoder(charset).decode(Buffer.from(joined, 'latin1'), { stream: true });
  } catch {
    throw createCalendarError('wrongEncoding');
  }
}
