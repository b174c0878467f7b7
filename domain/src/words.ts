/** "1 goal", "2 goals". */
export function pluralize(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "+1", "−2". */
export function signed(change: number, decimals = 0): string {
  return `${change < 0 ? '−' : '+'}${Math.abs(change).toFixed(decimals)}`;
}
