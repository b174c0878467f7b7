import { groupBy } from '../lists';
import type { ClubEvent } from './calls';

export type KeyedEvent = ClubEvent & { sourceKey?: string | null };

/** Two events with the same text here are the same event. Without one, it says nothing. */
type Likeness = (event: KeyedEvent) => string | false | null | undefined;

export const startAndTitle = ({ start, title }: ClubEvent): string => `${start} ${title}`;

const SURE: Likeness[] = [
  (event) => `${event.sourceKey} ${startAndTitle(event)}`,
  startAndTitle,
  ({ sourceKey, start }) => sourceKey && `${sourceKey} ${start}`,
];

/** Each event of a new reading, with the stored event that it is. */
export class Pairing<Stored extends KeyedEvent> {
  readonly pairs = new Map<KeyedEvent, Stored>();
  /** The stored events that the reading does not have. */
  readonly left: Set<Stored>;
  private readonly found: readonly KeyedEvent[];

  /** Pairs those that have not moved. */
  constructor(stored: readonly Stored[], found: readonly KeyedEvent[]) {
    this.left = new Set(stored);
    this.found = found;
    for (const likeness of SURE) this.pairBy(likeness);
  }

  /** Some feeds make up new UIDs on every request, and some number them by position, so a UID is only one clue. */
  withMoved(isPast: (event: KeyedEvent) => boolean): this {
    const storedKeys = new Set([...this.pairs.values(), ...this.left].map(({ sourceKey }) => sourceKey));
    const areKeysReused = [...this.pairs].some(
      ([event, stored]) => event.sourceKey !== stored.sourceKey && storedKeys.has(event.sourceKey),
    );
    if (!areKeysReused) this.pairBy(({ sourceKey }) => sourceKey);
    this.pairBy(({ start, type }) => `${start} ${type ?? ''}`);
    this.pairBy(({ start, title }) => `${start.slice(0, 10)} ${title}`);
    this.pairBy((event) => !isPast(event) && event.opponent && event.title);
    return this;
  }

  private pairBy(likeness: Likeness): void {
    const candidates = groupBy([...this.left].reverse(), likeness);
    for (const event of this.found) {
      const key = !this.pairs.has(event) && likeness(event);
      const stored = key && candidates.get(key)?.pop();
      if (!stored) continue;
      this.pairs.set(event, stored);
      this.left.delete(stored);
    }
  }
}
