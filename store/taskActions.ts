import type { Card } from '@/core/day';
import type { Ledger } from '@/core/ledger';
import type { Change, RatedTitle } from '@/core/model';
import { localDateOf } from '@/core/time';
import {
  addTask,
  bringBackPostponed,
  deleteTask,
  editTask,
  finishCard,
  postponeCard,
  reversalOf,
  splitCard,
} from '@/core/transitions';

import type { Records } from './records';
import { reversalIn } from './state';
import type { Feedback, Services, StateStore } from './state';
import type { Sync } from './sync';

/** An action on a task that was closed meanwhile, in another tab or on another device, does nothing. */
export type TaskActions = {
  add(task: RatedTitle): void;
  /** False when the task is closed, so that the sheet can keep what was typed. Likewise `split`. */
  edit(id: string, task: RatedTitle): boolean;
  remove(id: string): void;
  finish(card: Card): void;
  postpone(card: Card): void;
  split(card: Card, pieces: RatedTitle[]): boolean;
  bringBack(): void;
  undo(): void;
  dismissFeedback(): void;
};

export function createTaskActions(
  state: StateStore,
  records: Records,
  sync: Sync,
  { clock, newId, storage, tap }: Services,
): TaskActions {
  const ledger = (): Ledger => state.getState().ledger;

  function perform(change: Change, feedback: Feedback | null = null): void {
    records.commit(change, localDateOf(clock.now()), { feedback });
    sync.enqueue(change.entries.map(({ id }) => id));
  }

  /** The card that was on screen, holding the newest copy of its task. */
  function stillOpen(card: Card): Card | undefined {
    const task = ledger().open.get(card.task.id);
    return task && { ...card, task };
  }

  return {
    add(task) {
      const change = addTask(ledger(), { ...task, id: newId() }, clock.now());
      perform(change, { kind: 'added', title: task.title });
      storage.askToKeep?.().catch(console.warn);
    },
    edit(id, edit) {
      const task = ledger().open.get(id);
      if (task) perform(editTask(ledger(), task, edit, clock.now()));
      return task !== undefined;
    },
    remove(id) {
      const task = ledger().open.get(id);
      if (task) perform(deleteTask(task, clock.now()));
    },
    finish(shown) {
      const card = stillOpen(shown);
      if (!card) return;
      const { completion, ...change } = finishCard(ledger(), card, clock.now());
      perform(change, {
        kind: 'done',
        title: card.task.title,
        reversal: reversalOf(ledger(), change),
        points: completion.points,
        combo: completion.comboAtFinish,
      });
      tap().catch(console.warn);
    },
    postpone(shown) {
      const card = stillOpen(shown);
      if (!card) return;
      const change = postponeCard(ledger(), card, clock.now());
      const reversal = reversalOf(ledger(), change);
      perform(change, { kind: 'postponed', title: card.task.title, reversal });
    },
    split(shown, pieces) {
      const card = stillOpen(shown);
      if (!card) return false;
      const tasks = pieces.map((piece) => ({ ...piece, id: newId() }));
      const change = splitCard(ledger(), card, tasks, clock.now());
      perform(change, { kind: 'split', title: card.task.title, pieces: pieces.length });
      return true;
    },
    bringBack: () => perform(bringBackPostponed(ledger(), clock.now())),
    undo() {
      const reversal = reversalIn(state.getState());
      if (reversal) perform(reversal);
    },
    dismissFeedback: () => state.setState({ feedback: null }),
  };
}
