import { useState } from 'react';

import { BLANK_DRAFT, checkDraft } from '@/core/draft';
import type { DraftProblems, TaskDraft } from '@/core/draft';
import type { RatedTitle, Task } from '@/core/model';
import { useAppStore } from '@/hooks/useAppStore';
import { useSave } from '@/hooks/useSave';
import { draftKeyOf } from '@/store/state';

export type TaskForm = {
  draft: TaskDraft;
  problems: DraftProblems;
  complete: boolean;
  change(fields: Partial<TaskDraft>): void;
  save(): void;
  cancel(): void;
  remove(): void;
};

/** The form for a new task, or for `task`. */
export function useTaskForm(task: Task | null): TaskForm {
  const { state, actions } = useAppStore();
  const key = draftKeyOf(task);
  // The sheet keeps its own copy, so it does not go blank while it slides away.
  const [draft, setDraft] = useState<TaskDraft>(
    () => state.getState().taskDrafts[key] ?? task ?? BLANK_DRAFT,
  );
  const { task: valid, problems, titleLength } = checkDraft(draft);

  function leave(keptDraft?: TaskDraft): void {
    actions.keepTaskDraft(key, keptDraft);
    actions.closeSheet();
  }

  function store(rated: RatedTitle): boolean {
    if (task) return actions.edit(task.id, rated);
    actions.add(rated);
    return true;
  }

  const { save, tried, refusal } = useSave(valid, store, leave);

  return {
    draft,
    complete: valid !== null,
    // What is missing waits for Save; a title that is too long is pointed out at once.
    problems: tried
      ? { ...problems, title: refusal ?? problems.title }
      : { title: titleLength > 0 ? problems.title : null, ease: null, motivation: null },
    change(fields) {
      setDraft({ ...draft, ...fields });
      actions.keepTaskDraft(key, { ...draft, ...fields });
    },
    save,
    cancel: () => leave(task ? undefined : { ...BLANK_DRAFT, title: draft.title }),
    remove() {
      if (task) actions.remove(task.id);
      leave();
    },
  };
}
