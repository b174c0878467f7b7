/** The same text for the same content, whatever the order of keys, and whether a blank is null or absent. */
export function toCanonicalText(value: unknown): string {
  if (value == null || typeof value !== 'object') return JSON.stringify(value ?? null);
  if (Array.isArray(value)) return `[${value.map(toCanonicalText).join()}]`;
  const entries = Object.entries(value)
    .filter(([, entry]) => entry != null)
    .map(([key, entry]) => `${key}:${toCanonicalText(entry)}`);
  return `{${entries.sort().join()}}`;
}

export function isSame(a: unknown, b: unknown): boolean {
  return a === b || toCanonicalText(a) === toCanonicalText(b);
}
