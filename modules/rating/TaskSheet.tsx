import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, RoundButton } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Problem';
import { SheetField } from '@/components/ui/SheetField';
import { SheetFrame } from '@/components/ui/SheetFrame';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/metrics';
import type { Task } from '@/core/model';
import { moveFocusTo } from '@/hooks/focus';

import { RatingQuestions } from './RatingQuestions';
import { ResistancePreview } from './ResistancePreview';
import { useTaskForm } from './useTaskForm';
import type { TaskForm } from './useTaskForm';

/** Adds a task, or edits `task`. */
export function TaskSheet({ task }: { task: Task | null }): ReactElement {
  const form = useTaskForm(task);
  const [confirming, setConfirming] = useState(false);

  if (task && confirming) {
    return (
      <SheetFrame title="Delete this task?">
        <Text tone="muted">{task.title}</Text>
        <ButtonRow>
          <Button grow label="Keep it" onPress={() => setConfirming(false)} />
          <Button grow label="Delete" kind="danger" onPress={form.remove} />
        </ButtonRow>
      </SheetFrame>
    );
  }
  return (
    <SheetFrame
      title={task ? 'Edit task' : 'New task'}
      accessory={
        task && <RoundButton label="Delete" icon="trash-2" onPress={() => setConfirming(true)} />
      }
      placesFocus
    >
      <TaskFields form={form} />
    </SheetFrame>
  );
}

function TaskFields({ form }: { form: TaskForm }): ReactElement {
  const firstQuestion = useRef<View>(null);
  // With a title in place the keyboard stays down, so the questions and Save are all in view.
  const [needsTitle] = useState(form.draft.title === '');
  useEffect(() => {
    if (!needsTitle) moveFocusTo(firstQuestion);
  }, [needsTitle]);

  return (
    <>
      <View style={styles.title}>
        <SheetField
          testID="title-field"
          aria-label="Task title"
          placeholder="What needs doing?"
          autoFocus={needsTitle}
          value={form.draft.title}
          onChangeText={(title) => form.change({ title })}
          onSubmitEditing={() => (form.complete ? form.save() : moveFocusTo(firstQuestion))}
          style={styles.titleField}
        />
        <Problem message={form.problems.title} />
      </View>
      <RatingQuestions
        rating={form.draft}
        problems={form.problems}
        onChange={form.change}
        firstQuestion={firstQuestion}
      />
      <ResistancePreview draft={form.draft} />
      <ButtonRow>
        <Button grow label="Cancel" onPress={form.cancel} />
        <Button grow label="Save" kind="primary" onPress={form.save} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ title: { gap: SPACE.sm }, titleField: { maxHeight: 120 } });
