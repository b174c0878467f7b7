const SEPARATOR = /[,;#\n，、]/;
const SUGGESTION_LIMIT = 8;

/** One spelling a tag, and each tag once. */
export function tidyTags(tags: readonly string[]): string[] {
  const spelled = tags.map((tag) => tag.normalize().replace(/\s+/g, ' ').trim().toLowerCase());
  return [...new Set(spelled.filter(Boolean))];
}

/** The tags in "Left Foot, 1v1" or "#goal #header". */
export function readTags(text: string): string[] {
  return tidyTags(text.split(SEPARATOR));
}

export function writeTags(tags: readonly string[]): string {
  return tags.join(', ');
}

export interface TagSuggestion {
  tag: string;
  /** What the field holds once the suggestion is taken. */
  text: string;
}

/** The earlier tags that finish the one being typed or, when none does, those that could follow it. */
export function suggestTags(text: string, earlier: readonly string[]): TagSuggestion[] {
  const typed = readTags(text);
  const [unfinished] = tidyTags(text.split(SEPARATOR).slice(-1));
  const unused = earlier.filter((tag) => !typed.includes(tag));
  const endings =
    unfinished && !earlier.includes(unfinished) ? unused.filter((tag) => ` ${tag}`.includes(` ${unfinished}`)) : [];
  const [offered, kept] = endings.length > 0 ? [endings, typed.filter((tag) => tag !== unfinished)] : [unused, typed];
  return offered.slice(0, SUGGESTION_LIMIT).map((tag) => ({ tag, text: writeTags([...kept, tag, '']) }));
}
