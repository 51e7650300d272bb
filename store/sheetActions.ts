import type { TaskDraft } from '@/core/draft';

import type { PieceDraft, Sheet, StateStore } from './state';

export type SheetActions = {
  openSheet(sheet: Sheet): void;
  closeSheet(): void;
  /** Undefined discards the draft. */
  keepTaskDraft(key: string, draft: TaskDraft | undefined): void;
  keepPieceDrafts(key: string, pieces: PieceDraft[] | undefined): void;
};

export function createSheetActions(state: StateStore): SheetActions {
  return {
    openSheet: (sheet) => state.setState({ sheet }),
    closeSheet: () => state.setState({ sheet: null }),
    keepTaskDraft: (key, draft) =>
      state.setState(({ taskDrafts }) => ({ taskDrafts: { ...taskDrafts, [key]: draft } })),
    keepPieceDrafts: (key, pieces) =>
      state.setState(({ pieceDrafts }) => ({ pieceDrafts: { ...pieceDrafts, [key]: pieces } })),
  };
}
