import type { Task } from '../tasks';

/** Matches all the text before the next bracket that is outside a string. */
const UNTIL_BRACKET = /[^"{}[\]]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"{}[\]]*)*/y;
/** The root is at depth 0, its `records` at 1, and each record at 2. */
const ITEM_DEPTH = 2;

/** Replaces each `[index]` at `ITEM_DEPTH` of `outline` with that item. */
function insertItems(outline: unknown, items: readonly unknown[], depth = 0): unknown {
  if (typeof outline !== 'object' || outline === null) return outline;
  if (depth === ITEM_DEPTH) return items[(outline as [number])[0]];
  const insertChild = (child: unknown): unknown => insertItems(child, items, depth + 1);
  if (Array.isArray(outline)) return outline.map(insertChild);
  return Object.fromEntries(Object.entries(outline).map(([key, child]) => [key, insertChild(child)]));
}

/**
 * Gives the result of `JSON.parse(text)`, or a `SyntaxError`, without one long call. Each object or array at
 * `ITEM_DEPTH` is parsed alone, and then the outline that remains. The layout of `text` makes no difference.
 */
export function* parseJsonInSteps(text: string): Task<unknown> {
  const items: unknown[] = [];
  const outlineParts: string[] = [];
  let depth = 0;
  let partStart = 0;
  for (let index = 0; index < text.length; index++) {
    UNTIL_BRACKET.lastIndex = index;
    UNTIL_BRACKET.test(text);
    index = UNTIL_BRACKET.lastIndex;
    const character = text[index];
    if (character === '{' || character === '[') {
      if (depth === ITEM_DEPTH) {
        outlineParts.push(`${text.slice(partStart, index)}[${items.length}]`);
        partStart = index;
      }
      depth++;
    } else if (character === '}' || character === ']') {
      depth--;
      if (depth !== ITEM_DEPTH) continue;
      items.push(JSON.parse(text.slice(partStart, index + 1)));
      partStart = index + 1;
      yield index / text.length;
    } else {
      // The end of `text`, or a string that never closes.
      break;
    }
  }
  const outline: unknown = JSON.parse(outlineParts.join('') + text.slice(partStart));
  yield;
  return insertItems(outline, items);
}
