export const MAX_OFFSET_SEC = 1_000_000;

/** A keypad may have no colon, so a point, a comma or a space also separates the parts. */
const CLOCK_PATTERN = /^(?:(\d+)[:.,' ](?=[0-5]\d[:.,' ]))?(\d*)[:.,' ]([0-5]\d)$/;
const UNITS_PATTERN =
  /^(?:(\d+) ?h(?:ours?|rs?)? ?)?(?:(\d+) ?m(?:inutes?|ins?)? ?)?(?:(\d+) ?(?:s(?:econds?|ecs?)?)?)?$/;

/** "0:24", "1:02:05". */
export function formatOffset(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const padPart = (part: number): string => String(part).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${padPart(minutes)}` : minutes}:${padPart(seconds % 60)}`;
}

/** The seconds in "0:42", "75:30", "1.02.05", "1m 5s" or "42". Undefined for other text, such as the ambiguous "1.5". */
export function parseOffset(text: string): number | undefined {
  const normalized = text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').replace(/ ?: ?/g, ':').trim();
  const match = CLOCK_PATTERN.exec(normalized) ?? UNITS_PATTERN.exec(normalized);
  if (!match || normalized === '') return undefined;
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  const offsetSec = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  return offsetSec <= MAX_OFFSET_SEC ? offsetSec : undefined;
}
