import { createHash } from 'node:crypto';

/** The same seed gives the same throws. */
export class Dice {
  private readonly seed: string;
  private throws = 0;

  constructor(seed: string | number) {
    this.seed = String(seed);
  }

  /** A whole number, both ends included. */
  between(min: number, max: number): number {
    return min + (this.bytes().readUInt32BE() % (max - min + 1));
  }

  chance(percent: number): boolean {
    return this.between(1, 100) <= percent;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)] as Item;
  }

  /** In the shape of the ids that a phone makes. */
  id(): string {
    return this.bytes()
      .toString('hex', 0, 15)
      .replace(/^(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-a$4-');
  }

  private bytes(): Buffer {
    return createHash('md5').update(`${this.seed}/${this.throws++}`).digest();
  }
}
