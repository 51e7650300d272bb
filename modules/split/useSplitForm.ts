import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Card } from '@/core/day';
import type { RatedTitle } from '@/core/model';
import { checkPieces, MOST_PIECES, newPiece, suggestPieces } from '@/core/split';
import { useAppStore } from '@/hooks/useAppStore';
import { useSave } from '@/hooks/useSave';
import { draftKeyOf } from '@/store/state';
import type { PieceDraft } from '@/store/state';

export type SplitForm = {
  pieces: PieceDraft[];
  rowProblems: (string | null)[];
  problem: string | null;
  /** The row that is to take the keyboard. Each request is a new object. */
  focus: { key: number } | null;
  change(key: number, fields: Partial<RatedTitle>): void;
  add(): void;
  /** Enter in a row: on to the next one, which is added if need be. */
  moveOn(index: number): void;
  remove(key: number): void;
  save(): void;
  cancel(): void;
};

export function useSplitForm(card: Card): SplitForm {
  const { state, actions } = useAppStore();
  const draftKey = draftKeyOf(card.task);
  const [pieces, setPieces] = useState<PieceDraft[]>(
    () =>
      state.getState().pieceDrafts[draftKey] ??
      suggestPieces(card.task).map((piece, key) => ({ ...piece, key })),
  );
  const [focus, setFocus] = useState<SplitForm['focus']>(null);
  const { pieces: valid, rowProblems, problem } = checkPieces(pieces);

  function update(next: PieceDraft[]): void {
    setPieces(next);
    actions.keepPieceDrafts(draftKey, next);
  }

  function add(): void {
    const key = Math.max(...pieces.map((piece) => piece.key)) + 1;
    update([...pieces, { ...newPiece(card.task), key }]);
    setFocus({ key });
  }

  function leave(): void {
    actions.keepPieceDrafts(draftKey, undefined);
    actions.closeSheet();
  }

  const { save, tried, refusal } = useSave(valid, (rated) => actions.split(card, rated), leave);

  return {
    pieces,
    rowProblems,
    problem: tried ? (refusal ?? problem) : null,
    focus,
    change: (key, fields) =>
      update(pieces.map((piece) => (piece.key === key ? { ...piece, ...fields } : piece))),
    add,
    moveOn(index) {
      const next = pieces[index + 1];
      if (next) setFocus({ key: next.key });
      else if (pieces.length < MOST_PIECES && pieces[index]?.title) add();
      else Keyboard.dismiss();
    },
    remove: (key) => update(pieces.filter((piece) => piece.key !== key)),
    save,
    cancel: leave,
  };
}
