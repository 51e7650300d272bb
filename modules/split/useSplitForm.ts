import { useState } from 'react';

import { CLOSED_ELSEWHERE } from '@/constants/wording';
import type { Card } from '@/core/day';
import type { RatedTitle } from '@/core/model';
import { checkPieces, newPiece, suggestPieces } from '@/core/split';
import { useAppStore } from '@/hooks/useAppStore';
import { useTapGuard } from '@/hooks/useTapGuard';
import { draftKeyOf } from '@/store/state';
import type { PieceDraft } from '@/store/state';

export type SplitForm = {
  pieces: PieceDraft[];
  rowProblems: (string | null)[];
  problem: string | null;
  /** The row that the user added last, which takes the focus. */
  addedKey: number | null;
  change(key: number, fields: Partial<RatedTitle>): void;
  add(): void;
  remove(key: number): void;
  save(): void;
  cancel(): void;
};

export function useSplitForm(card: Card): SplitForm {
  const { state, actions } = useAppStore();
  const draftKey = draftKeyOf(card.task);
  const guard = useTapGuard();
  const [pieces, setPieces] = useState<PieceDraft[]>(
    () =>
      state.getState().pieceDrafts[draftKey] ??
      suggestPieces(card.task).map((piece, key) => ({ ...piece, key })),
  );
  const [addedKey, setAddedKey] = useState<number | null>(null);
  const [saveTried, setSaveTried] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  const { pieces: valid, rowProblems, problem } = checkPieces(pieces);

  function update(next: PieceDraft[]): void {
    setPieces(next);
    actions.keepPieceDrafts(draftKey, next);
  }

  return {
    pieces,
    rowProblems,
    problem: saveTried ? (refusal ?? problem) : null,
    addedKey,
    change: (key, fields) =>
      update(pieces.map((piece) => (piece.key === key ? { ...piece, ...fields } : piece))),
    add() {
      const key = Math.max(...pieces.map((piece) => piece.key)) + 1;
      update([...pieces, { ...newPiece(card.task), key }]);
      setAddedKey(key);
    },
    remove: (key) => update(pieces.filter((piece) => piece.key !== key)),
    save() {
      setSaveTried(true);
      if (!valid) return;
      guard(() => {
        if (!actions.split(card, valid)) return setRefusal(CLOSED_ELSEWHERE);
        actions.keepPieceDrafts(draftKey, undefined);
        actions.closeSheet();
      });
    },
    // Pieces take thought to write, so even Cancel keeps them for the next try.
    cancel: actions.closeSheet,
  };
}
