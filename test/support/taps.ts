import type { BrowserPhone } from './browser-phone';

/** Counts, from now on, what the page itself sees of a user's effort. */
export async function countEffort({ page }: BrowserPhone): Promise<() => Promise<{ taps: number; typed: number }>> {
  const effort = await page.evaluateHandle(() => {
    const counts = { taps: 0, typed: 0 };
    addEventListener('pointerdown', () => counts.taps++, true);
    addEventListener('input', () => counts.typed++, true);
    return counts;
  });
  return () => effort.jsonValue();
}
