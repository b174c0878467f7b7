const SEPARATOR = /[,;#\n，、]/;
const MAX_SUGGESTIONS = 8;

/** One spelling a tag, and each tag once. */
export function normalizeTags(tags: readonly string[]): string[] {
  const normalized = tags.map((tag) => tag.normalize().replace(/\s+/g, ' ').trim().toLowerCase());
  return [...new Set(normalized.filter(Boolean))];
}

/** The tags in "Left Foot, 1v1" or "#goal #header". */
export function parseTags(text: string): string[] {
  return normalizeTags(text.split(SEPARATOR));
}

export function formatTags(tags: readonly string[]): string {
  return tags.join(', ');
}

export interface TagSuggestion {
  tag: string;
  /** The field's text once the suggestion is accepted. */
  text: string;
}

/** The `knownTags` that complete the last tag in `text` or, when none does, those that could follow it. */
export function suggestTags(text: string, knownTags: readonly string[]): TagSuggestion[] {
  const inputTags = parseTags(text);
  const [lastTag] = normalizeTags(text.split(SEPARATOR).slice(-1));
  const unusedTags = knownTags.filter((tag) => !inputTags.includes(tag));
  const completions =
    lastTag && !knownTags.includes(lastTag) ? unusedTags.filter((tag) => ` ${tag}`.includes(` ${lastTag}`)) : [];
  const isCompleting = completions.length > 0;
  const keptTags = isCompleting ? inputTags.filter((tag) => tag !== lastTag) : inputTags;
  return (isCompleting ? completions : unusedTags)
    .slice(0, MAX_SUGGESTIONS)
    .map((tag) => ({ tag, text: formatTags([...keptTags, tag, '']) }));
}
