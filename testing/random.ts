import seedrandom from 'seedrandom';
import { v4 as uuid } from 'uuid';

export type Random = {
  /** A whole number from 0 up to, but not including, `limit`. */
  below(limit: number): number;
  oneOf<T>(items: readonly T[]): T;
  id(): string;
  title(): string;
};

const WORDS = `call email book renew sort pay plan fix clean return send order draft check the a my
  dentist landlord invoice passport kitchen garage report slides groceries insurance bike Sam tickets
  before Friday about for with receipts garden tax form birthday present library meeting notes`.split(
  /\s+/,
);

export function seededRandom(seed: string | number): Random {
  const next = seedrandom.alea(String(seed));
  const below = (limit: number): number => Math.floor(next() * limit);
  const oneOf = <T>(items: readonly T[]): T => items[below(items.length)] as T;
  return {
    below,
    oneOf,
    id: () => uuid({ random: Uint8Array.from({ length: 16 }, () => below(256)) }),
    title: () => Array.from({ length: 3 + below(5) }, () => oneOf(WORDS)).join(' '),
  };
}
