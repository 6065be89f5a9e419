import { hash } from 'node:crypto';

import { v4 as createUuid } from 'uuid';

export interface SeededRandom {
  /** Returns a number from `min` up to, but not including, `max`. */
  getNumber(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  createId(): string;
}

export function createSeededRandom(seed: number): SeededRandom {
  let counter = 0;

  function getBytes(): Buffer {
    counter += 1;
    return hash('sha256', `${seed}:${counter}`, 'buffer');
  }

  function getNumber(min: number, max: number): number {
    return min + (getBytes().readUInt32BE() / 2 ** 32) * (max - min);
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(getNumber(0, items.length))] as Item;
  }

  return { getNumber, pickItem, createId: () => createUuid({ random: getBytes() }) };
}
