export interface ParsedUrl {
  href: string;
  hostname: string;
  pathname: string;
  searchParams: { get(name: string): string | null };
}

/** Node, browsers and Expo all have the standard class, which is no part of the language. */
declare const URL: new (address: string) => ParsedUrl;

export function parseUrl(address: string): ParsedUrl | undefined {
  try {
    return new URL(address);
  } catch {
    return undefined;
  }
}
