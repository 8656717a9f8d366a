import { useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { getTaskLimitError } from '../../domain/tasks';
import { getTextError, normalizeText } from '../../domain/text';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useSubmission } from '../../hooks/useSubmission';
import { buildUserKey } from '../../storage/valueKeys';
import type { Decision, Task } from '../../types/records';

/** `task` is null for a new task. `key` differs each time the sheet opens. */
export type TaskEditor = { task: Task | null; key: number };

type TaskFormProps = {
  decision: Decision;
  task: Task | null;
  shouldFocus: boolean;
  onClose(): void;
  onDelete(task: Task): void;
};

type TaskEditorSheetProps = Omit<TaskFormProps, 'task' | 'shouldFocus'> & {
  editor: TaskEditor;
  isOpen: boolean;
};

export function TaskEditorSheet({
  editor: { task, key },
  isOpen,
  ...formProps
}: TaskEditorSheetProps) {
  // The field takes the focus only once the sheet is in view, so their animations do not compete.
  const [openedKey, setOpenedKey] = useState<number | null>(null);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={formProps.onClose}
      onOpened={() => setOpenedKey(key)}
      title={task ? 'Edit task' : 'New task'}
    >
      <TaskForm
        key={key}
        task={task}
        shouldFocus={openedKey === key}
        {...formProps}
      />
    </Sheet>
  );
}

function TaskForm({
  decision,
  task,
  shouldFocus,
  onClose,
  onDelete,
}: TaskFormProps) {
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useLocalValue(
    buildUserKey<string>(`taskTitle/${task?.id ?? 'new'}/${decision.id}`),
  );
  const [isDraftRestored] = useState(draft !== undefined);
  // Once saved, the title stays in the field while the sheet closes.
  const [savedTitle, setSavedTitle] = useState<string | null>(null);
  const [hasAttempted, setHasAttempted] = useState(false);
  const { isSubmitted, submitMutation } = useSubmission();
  const text = savedTitle ?? draft ?? task?.title ?? '';
  const error =
    getTextError('taskTitle', text) ??
    (task ? null : getTaskLimitError(decision));

  useEffect(() => {
    if (shouldFocus) {
      inputRef.current?.focus();
    }
  }, [shouldFocus]);

  function submitTitle(title: string): Promise<boolean> {
    const fields = { decisionId: decision.id, title };
    return task
      ? submitMutation({ type: 'updateTask', taskId: task.id, ...fields })
      : submitMutation({ type: 'createTask', taskId: createUuid(), ...fields });
  }

  async function saveTask() {
    setHasAttempted(true);
    const title = normalizeText(text);
    if (!error && (title === task?.title || (await submitTitle(title)))) {
      setSavedTitle(title);
      setDraft(undefined);
      onClose();
    }
  }

  return (
    <>
      <Card>
        <TextField
          ref={inputRef}
          label="Task"
          isLabelHidden
          placeholder="One concrete step"
          multiline
          submitBehavior="submit"
          returnKeyType="done"
          value={text}
          onChangeText={setDraft}
          onSubmitEditing={saveTask}
          error={!isSubmitted && (hasAttempted || text.trim()) ? error : null}
          hint={
            task && isDraftRestored ? 'This change is not saved yet.' : null
          }
          style={styles.input}
        />
      </Card>
      <Button label={task ? 'Save' : 'Add task'} onPress={saveTask} />
      {task && (
        <Button
          label="Delete task"
          variant="destructive"
          onPress={() => {
            setDraft(undefined);
            onClose();
            onDelete(task);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 132 },
});
