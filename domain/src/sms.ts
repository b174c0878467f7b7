const GSM_BASIC =
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà';
/** Each of these takes the room of two. */
const GSM_EXTENDED = '\f^{}\\[~]|€';
const MOST_PARTS = 4;

/** One other character makes the whole text UCS-2, which holds less than half as much. */
export function isGsm7(text: string): boolean {
  return [...text].every((character) => GSM_BASIC.includes(character) || GSM_EXTENDED.includes(character));
}

/** Whether a text fits in four parts: 612 characters of GSM-7, or else 268. */
export function fitsInText(text: string): boolean {
  const isNarrow = isGsm7(text);
  const partSize = isNarrow ? 153 : 67;
  let [parts, used] = [1, 0];
  for (const character of text) {
    const size = isNarrow && GSM_EXTENDED.includes(character) ? 2 : character.length;
    // A character is never split between two parts.
    if (used + size > partSize) [parts, used] = [parts + 1, 0];
    used += size;
  }
  return parts <= MOST_PARTS;
}
