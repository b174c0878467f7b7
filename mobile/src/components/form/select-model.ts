import { foldText } from '@cleatbook/domain/search/text';

export interface SelectOption<Value> {
  value: Value;
  title: string;
  detail?: string;
  /** Options with the same `group` are listed under it as a heading. */
  group?: string;
  /** Text that a search matches, but that is not shown. */
  keywords?: string;
}

/** Returns the options that contain every word of `query`, ignoring case and accents. */
export function filterOptions<Value>(
  options: readonly SelectOption<Value>[],
  query: string,
): readonly SelectOption<Value>[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return options;
  return options.filter(({ title, detail, group, keywords }) => {
    const text = foldText([title, detail, group, keywords].join(' '));
    return words.every((word) => text.includes(word));
  });
}

export function toggleValue<Value>(selection: readonly Value[], value: Value): Value[] {
  return selection.includes(value) ? selection.filter((other) => other !== value) : [...selection, value];
}
