import { type ParsedUrl, parseUrl } from './url';

const PLATFORMS = Object.entries({
  YouTube: ['youtube.com', 'youtu.be', 'youtube-nocookie.com'],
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
export function getPlatformName(url: string): string {
  const hostname = parseUrl(url)?.hostname ?? 'Link';
  const platform = PLATFORMS.find(([, domains]) => domains.some((domain) => `.${hostname}`.endsWith(`.${domain}`)));
  return platform?.[0] ?? hostname.replace(/^www\./, '');
}

function findYouTubeId({ href, hostname, pathname, searchParams }: ParsedUrl): string | undefined {
  if (getPlatformName(href) !== 'YouTube') return undefined;
  const pathPattern = hostname === 'youtu.be' ? /^\/([\w-]+)/ : /^\/(?:embed|shorts|live|v)\/(?!videoseries)([\w-]+)/;
  return pathPattern.exec(pathname)?.[1] ?? searchParams.get('v')?.match(/^[\w-]+/)?.[0];
}

/** The address that opens the video at `offsetSec`. Undefined if its platform is not known to have one. */
export function getOffsetUrl(url: string, offsetSec: number): string | undefined {
  const parsedUrl = parseUrl(url);
  const youTubeId = parsedUrl && findYouTubeId(parsedUrl);
  if (youTubeId) return `https://www.youtube.com/watch?v=${youTubeId}&t=${offsetSec}s`;
  return getPlatformName(url) === 'Vimeo' ? `${url.replace(/#.*/, '')}#t=${offsetSec}s` : undefined;
}

/** The page of the video that the player at `embedUrl` shows. Unlike the player, it opens in the platform's app. */
export function getWatchUrl(embedUrl: string): string {
  const parsedUrl = parseUrl(embedUrl);
  if (!parsedUrl) return embedUrl;
  const { hostname, pathname, searchParams } = parsedUrl;
  const youTubeId = findYouTubeId(parsedUrl);
  const startSec = Number(searchParams.get('start'));
  if (youTubeId) return `https://www.youtube.com/watch?v=${youTubeId}${startSec > 0 ? `&t=${startSec}s` : ''}`;
  const vimeoId = hostname === 'player.vimeo.com' && /^\/video\/(\d+)/.exec(pathname)?.[1];
  // `h` is the secret of an unlisted video.
  return vimeoId ? ['https://vimeo.com', vimeoId, searchParams.get('h')].filter(Boolean).join('/') : embedUrl;
}
