import { dayOf } from '@/core/day';
import type { Card, Day } from '@/core/day';
import { applyChange, emptyLedger } from '@/core/ledger';
import type { Ledger } from '@/core/ledger';
import type { Change, Rating } from '@/core/model';
import { localDateOf } from '@/core/time';
import { addTask, finishCard, postponeCard, splitCard } from '@/core/transitions';

import { MORNING } from './builders';

/** Drives the pure core as the store does. A task's title doubles as its id. */
export class Planner {
  ledger: Ledger = emptyLedger();
  now = MORNING;

  constructor(ratings: readonly Rating[] = []) {
    ratings.forEach((rating, index) => this.add(String.fromCharCode(65 + index), rating));
  }

  get day(): Day {
    return dayOf(this.ledger, localDateOf(this.now));
  }

  get card(): Card {
    const { card } = this.day;
    if (!card) throw new Error('There is no card.');
    return card;
  }

  apply(change: Change): this {
    this.ledger = applyChange(this.ledger, change);
    return this;
  }

  wait(milliseconds: number): this {
    this.now += milliseconds;
    return this;
  }

  add(title: string, rating: Rating): this {
    return this.apply(addTask(this.ledger, { id: title, title, ...rating }, this.now));
  }

  finish(card: Card = this.card): this {
    return this.apply(finishCard(this.ledger, card, this.now));
  }

  postpone(card: Card = this.card): this {
    return this.apply(postponeCard(this.ledger, card, this.now));
  }

  split(pieces: Record<string, Rating>): this {
    const tasks = Object.entries(pieces).map(([id, rating]) => ({ id, title: id, ...rating }));
    return this.apply(splitCard(this.ledger, this.card, tasks, this.now));
  }

  finishAll(): Card[] {
    const cards: Card[] = [];
    for (let { card } = this.day; card; { card } = this.day) {
      cards.push(card);
      this.finish(card);
    }
    return cards;
  }
}
