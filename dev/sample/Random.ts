/** A seeded generator (Park-Miller), so that generated data is repeatable. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = ((seed * 7919) % 2_147_483_646) + 1;
  }

  /** Returns an integer from 0 to `limit - 1`. */
  nextInteger(limit: number): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return Math.floor((this.state / 2_147_483_647) * limit);
  }

  pickElement<Element>(elements: readonly Element[]): Element {
    return elements[this.nextInteger(elements.length)];
  }

  createCode(length: number): string {
    return Array.from({length}, () =>
      this.pickElement([...'ABCDEFGHJKLMNPRSTUVWXYZ0123456789']),
    ).join('');
  }
}
