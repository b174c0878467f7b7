/** The share of a shortened text that comes from its start. The end stays too, since a place ends in its field. */
const START_SHARE = 0.6;

function estimateCharacterWidth(character: string): number {
  if (character > '\u024F' || 'W@%'.includes(character)) return 1.1;
  if ('Mmw'.includes(character)) return 0.92;
  if (" .,:;'ijlftr".includes(character)) return 0.32;
  return character === character.toLowerCase() ? 0.59 : 0.72;
}

const ASCII_WIDTHS = Array.from({ length: 128 }, (_, code) => estimateCharacterWidth(String.fromCharCode(code)));

/** In ems, and on the generous side for the bold face. */
export function estimateWidth(text: string): number {
  let width = 0;
  for (let index = 0; index < text.length; index++)
    width += ASCII_WIDTHS[text.charCodeAt(index)] ?? estimateCharacterWidth(text.charAt(index));
  return width;
}

/** Returns the first `characters` that fit `maxWidth`, without a partial last word unless that is most of them. */
function takeFitting(characters: readonly string[], maxWidth: number): string[] {
  const fitting: string[] = [];
  let width = 0;
  for (const character of characters) {
    width += estimateCharacterWidth(character);
    if (width > maxWidth) break;
    fitting.push(character);
  }
  const lastSpaceIndex = characters.lastIndexOf(' ', fitting.length);
  return lastSpaceIndex > fitting.length / 3 ? fitting.slice(0, lastSpaceIndex) : fitting;
}

/** Replaces the middle of `text` with an ellipsis if it is wider than `maxWidth` ems. */
export function shortenText(text: string, maxWidth: number): string {
  if (estimateWidth(text) <= maxWidth) return text;
  const textWidth = maxWidth - estimateWidth('… ');
  const start = takeFitting([...text], textWidth * START_SHARE).join('');
  const end = takeFitting([...text].reverse(), textWidth - estimateWidth(start));
  return `${start}… ${end.reverse().join('')}`;
}
