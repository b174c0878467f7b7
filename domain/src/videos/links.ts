import { getWatchUrl } from './platforms';
import { parseUrl } from './url';

const MAX_LINK_LENGTH = 2000;
/** Some platforms' embed snippets have several thousand characters. */
const MAX_INPUT_LENGTH = 20_000;
const TOO_LONG = 'Link can have up to 2,000 characters.';

const WEB_ADDRESS = /^https?:\/\//i;
const BARE_ADDRESS = /^([^\s./:@?#]+\.)+[a-z]{2,}(:\d+)?([/?#]|$)/i;
const OTHER_SCHEME = /^[a-z][a-z\d+.-]*:./i;
/** Schemes whose addresses can contain a web address. */
const WRAPPING_SCHEME = /^(?:javascript|data|blob|intent|view-source):/i;
/** Text that runs into an address, as in "Look:https://…". */
const ATTACHED_TEXT = /^[^/?#=]+?(?=https?:\/\/)/i;
const EMBED_ATTRIBUTE = /\s(?:src|cite|href|data-instgrm-permalink)=["'“”]([^"'“”]+)/i;

/** Direction marks and zero-width characters. */
const INVISIBLE = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]+/g;
/** Emoji, arrows and CJK punctuation. An app that copies a link percent-encodes any that belong to it. */
const SYMBOLS =
  /[©®…–—•‼⁉™ℹ\u2190-\u2BFF\u3001-\u3003\u3008-\u3011！（），：？\u{1F000}-\u{1FAFF}\u{E0020}-\u{E007F}]|\uFE0F|\u20E3/gu;

export type ParsedLink = { url: string; problem?: undefined } | { url?: undefined; problem: string };

function isPrintableAscii(character: string | undefined): boolean {
  return /[!-~]/.test(character ?? '');
}

function splitWords(text: string): string[] {
  return text
    .replace(INVISIBLE, (marks, index: number) => {
      const isInsideAddress = isPrintableAscii(text[index - 1]) && isPrintableAscii(text[index + marks.length]);
      return isInsideAddress ? '' : ' ';
    })
    .replace(SYMBOLS, ' ')
    .split(/\s+/)
    .flatMap((word) => (WRAPPING_SCHEME.test(word) ? word : word.replace(ATTACHED_TEXT, '$& ').split(' ')))
    .filter(Boolean);
}

/** Removes the quotes, brackets and full stop that a sentence puts round an address. */
function stripPunctuation(word: string, isInSentence: boolean): string {
  const opened = word.replace(/^[<(["'“‘«]+/, '');
  if (opened === word && !isInSentence) return word;
  return opened.replace(opened.includes('(') ? /[>\]"'”’».,;:!?]{1,8}$/ : /[>)\]"'”’».,;:!?]{1,8}$/, '');
}

/** The address of the video in an HTML embed snippet. */
function findEmbeddedUrl(text: string): string | undefined {
  const attribute = /<[a-z]+\s/i.test(text) ? EMBED_ATTRIBUTE.exec(text)?.[1] : undefined;
  return attribute && getWatchUrl(attribute.replaceAll('&amp;', '&').replace(/^\/\//, 'https://'));
}

function parseAddress(address: string): ParsedLink {
  const url = parseUrl(address)?.href;
  if (!url) return { problem: 'Link is not a whole web address. Copy it again.' };
  return url.length > MAX_LINK_LENGTH ? { problem: TOO_LONG } : { url };
}

/** Finds the one web address in what was typed, or pasted from a message, a share sheet or an embed dialog. */
export function parseLink(text: string): ParsedLink {
  if (text.length > MAX_INPUT_LENGTH) return { problem: TOO_LONG };
  if (text.trim() === '') return { problem: 'Link is required.' };
  const rawWords = splitWords(findEmbeddedUrl(text) ?? text);
  const isSentence = rawWords.length > 1;
  const words = rawWords.map((word) => stripPunctuation(word, isSentence));

  const fullAddresses = words.filter((word) => WEB_ADDRESS.test(word));
  // In a sentence, "vs.Northside" is a missing space and not a site.
  const bareAddresses = words
    .filter((word) => BARE_ADDRESS.test(word.slice(0, MAX_LINK_LENGTH)) && (!isSentence || /^www\.|\//i.test(word)))
    .map((word) => `https://${word}`);
  const [address, otherAddress] = new Set(fullAddresses.length > 0 ? fullAddresses : bareAddresses);
  if (otherAddress) return { problem: 'There is more than one link here. Keep only the video’s.' };
  if (address) return parseAddress(address);
  return words.some((word) => OTHER_SCHEME.test(word))
    ? { problem: 'Link must start with http:// or https://.' }
    : { problem: 'Link must be a web address, like youtube.com/watch?v=abc.' };
}
