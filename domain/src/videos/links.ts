/** Node, browsers and Expo all have the standard class, which is no part of the language. */
declare const URL: new (address: string) => { href: string; hostname: string };

const LINK_LIMIT = 2000;

const WEB_ADDRESS = /^https?:\/\//i;
const BARE_ADDRESS = /^([^\s./:@?#]+\.)+[a-z]{2,}(:\d+)?([/?#]|$)/i;
const OTHER_SCHEME = /^[a-z][a-z\d+.-]*:./i;

export type LinkReading = { url: string; problem?: undefined } | { url?: undefined; problem: string };

/** Takes off the quotes, brackets and full stop that a sentence puts round an address. */
function unwrapped(word: string, isInSentence: boolean): string {
  const opened = word.replace(/^[<(["'“‘«]+/, '');
  if (opened === word && !isInSentence) return word;
  return opened.replace(opened.includes('(') ? /[>\]"'”’».,;:!?]{1,8}$/ : /[>)\]"'”’».,;:!?]{1,8}$/, '');
}

function parsed(address: string): LinkReading {
  try {
    const { href } = new URL(address);
    return href.length > LINK_LIMIT ? { problem: 'Link can have up to 2,000 characters.' } : { url: href };
  } catch {
    return { problem: 'Link is not a whole web address. Copy it again.' };
  }
}

/** Finds the one web address in what was typed, or pasted from a share sheet. */
export function readLink(text: string): LinkReading {
  const typed = text.split(/[\s\u200B\u200E\u200F]+/).filter(Boolean);
  if (typed.length === 0) return { problem: 'Link is required.' };
  const isSentence = typed.length > 1;
  const words = typed.map((word) => unwrapped(word, isSentence));

  const whole = words.filter((word) => WEB_ADDRESS.test(word));
  // In a sentence, "vs.Northside" is a missing space and not a site.
  const bare = words.filter(
    (word) => BARE_ADDRESS.test(word.slice(0, LINK_LIMIT)) && (!isSentence || /^www\.|\//i.test(word)),
  );
  const [address, another] = new Set(whole.length > 0 ? whole : bare.map((word) => `https://${word}`));
  if (another) return { problem: 'There is more than one link here. Keep only the video’s.' };
  if (address) return parsed(address);
  return words.some((word) => OTHER_SCHEME.test(word))
    ? { problem: 'Link must start with http:// or https://.' }
    : { problem: 'Link must be a web address, like youtube.com/watch?v=abc.' };
}

const PLATFORMS = Object.entries({
  YouTube: ['youtube.com', 'youtu.be'],
  Vimeo: ['vimeo.com'],
  Hudl: ['hudl.com'],
  Veo: ['veo.co', 'veo.com'],
  Trace: ['traceup.com'],
  Instagram: ['instagram.com'],
  TikTok: ['tiktok.com'],
  Facebook: ['facebook.com', 'fb.watch'],
  Dropbox: ['dropbox.com'],
  iCloud: ['icloud.com'],
  'Google Drive': ['drive.google.com'],
  'Google Photos': ['photos.google.com', 'photos.app.goo.gl'],
});

/** The platform's name, or else the site's. It is read from the address alone. */
export function platformOf(url: string): string {
  const { hostname } = new URL(url);
  const known = PLATFORMS.find(([, sites]) => sites.some((site) => `.${hostname}`.endsWith(`.${site}`)));
  return known?.[0] ?? hostname.replace(/^www\./, '');
}
