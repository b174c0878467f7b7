export const BOX_HEADER_BYTES = 8;

export interface Box {
  type: string;
  content: Buffer;
}

/** `content` is Mediabunny's output, so every size is valid and has 32 bits. The boxes share its memory. */
export function parseBoxes(content: Buffer): Box[] {
  const boxes: Box[] = [];
  for (let start = 0; start < content.length; start += content.readUInt32BE(start)) {
    const box = content.subarray(start, start + content.readUInt32BE(start));
    boxes.push({ type: box.toString('latin1', 4, BOX_HEADER_BYTES), content: box.subarray(BOX_HEADER_BYTES) });
  }
  return boxes;
}

export function findBoxContent(content: Buffer, [type, ...rest]: readonly string[]): Buffer | undefined {
  if (!type) return content;
  const child = parseBoxes(content).find((box) => box.type === type);
  return child && findBoxContent(child.content, rest);
}

export function getBoxContent(content: Buffer, path: readonly string[]): Buffer {
  const found = findBoxContent(content, path);
  if (!found) throw new Error(`There is no box at path ${path.join('/')}.`);
  return found;
}

/** Big-endian 32-bit integers, signed or not. */
export function encodeIntegers(values: readonly number[]): Buffer {
  const buffer = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => buffer.writeUInt32BE(value >>> 0, 4 * index));
  return buffer;
}

export function encodeBoxHeader(type: string, contentBytes: number): Buffer {
  return Buffer.concat([encodeIntegers([BOX_HEADER_BYTES + contentBytes]), Buffer.from(type, 'latin1')]);
}

export function encodeBoxes(boxes: readonly Box[]): Buffer {
  return Buffer.concat(boxes.flatMap(({ type, content }) => [encodeBoxHeader(type, content.length), content]));
}

/** Returns a copy of `content` in which the box at `path` has `newContent`. */
export function replaceBoxContent(content: Buffer, [type, ...rest]: readonly string[], newContent: Buffer): Buffer {
  if (!type) return newContent;
  const replaceChild = (box: Box): Box =>
    box.type === type ? { type, content: replaceBoxContent(box.content, rest, newContent) } : box;
  return encodeBoxes(parseBoxes(content).map(replaceChild));
}
