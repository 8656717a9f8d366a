import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, CardGroup } from '../../components/Card';
import { CHECK_RING_SIZE, CheckRing } from '../../components/CheckRing';
import { Icon } from '../../components/Icon';
import { SectionLabel } from '../../components/SectionLabel';
import { Touchable } from '../../components/Touchable';
import { countDoneTasks } from '../../domain/decision';
import { getTaskLimitError } from '../../domain/tasks';
import { useSetTaskDone } from '../../hooks/useSetTaskDone';
import { useTaskSuggestion } from '../../hooks/useTaskSuggestion';
import { LAYOUT } from '../../theme/layout';
import type { Decision, Task } from '../../types/records';
import { type TaskEditor, TaskEditorSheet } from './TaskEditorSheet';
import { TaskList } from './TaskList';
import { TaskTitle } from './TaskRow';
import { SuggestionFailure, SuggestionSkeleton } from './TaskSuggestionStates';

type TaskSectionProps = {
  decision: Decision;
  onDelete(task: Task): void;
  /** Called before an action that can add an open task, after which Undo could exceed the limit. */
  commitDeletion(): void;
};

export function TaskSection({
  decision,
  onDelete,
  commitDeletion,
}: TaskSectionProps) {
  const { status, retry } = useTaskSuggestion(decision.id);
  const setTaskDone = useSetTaskDone();
  const [editor, setEditor] = useState<TaskEditor>({ task: null, key: 0 });
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const limitError = getTaskLimitError(decision);
  const hasCapacity = limitError === null;

  function openEditor(task: Task | null) {
    commitDeletion();
    setEditor({ task, key: editor.key + 1 });
    setIsEditorOpen(true);
  }

  function toggleTask(task: Task) {
    if (task.done) {
      commitDeletion();
    }
    setTaskDone(task, !task.done);
  }

  return (
    <>
      <TaskSectionLabel decision={decision} />
      {hasCapacity && (status === 'failed' || status === 'offline') && (
        <SuggestionFailure isOffline={status === 'offline'} onRetry={retry} />
      )}
      <Card style={styles.card}>
        <TaskList
          decision={decision}
          onEdit={openEditor}
          onDelete={onDelete}
          onToggle={toggleTask}
        />
        <View style={styles.inset}>
          {hasCapacity && status === 'pending' && <SuggestionSkeleton />}
          {hasCapacity ? (
            <Touchable onPress={() => openEditor(null)} style={styles.row}>
              <Icon name="plus" size={CHECK_RING_SIZE} color="secondaryText" />
              <AppText color="secondaryText" style={styles.text}>
                Add a task
              </AppText>
            </Touchable>
          ) : (
            <View style={styles.row}>
              <AppText
                variant="caption"
                color="captionText"
                style={styles.text}
              >
                {limitError}
              </AppText>
            </View>
          )}
        </View>
      </Card>
      <TaskEditorSheet
        decision={decision}
        editor={editor}
        isOpen={isEditorOpen}
        onClose={() => setIsEditorOpen(false)}
        onDelete={onDelete}
      />
    </>
  );
}

/** The read-only tasks of a closed decision. */
export function ClosedTaskSection({ decision }: { decision: Decision }) {
  return decision.tasks.length === 0 ? null : (
    <>
      <TaskSectionLabel decision={decision} />
      <CardGroup>
        {decision.tasks.map(task => (
          <View
            key={task.id}
            accessible
            role="checkbox"
            aria-checked={task.done}
            aria-disabled
            style={styles.row}
          >
            <CheckRing isChecked={task.done} />
            <View style={styles.text}>
              <TaskTitle task={task} />
            </View>
          </View>
        ))}
      </CardGroup>
    </>
  );
}

function TaskSectionLabel({ decision }: { decision: Decision }) {
  const taskCount = decision.tasks.length;
  return (
    <SectionLabel
      label="Tasks"
      value={
        taskCount > 0 ? `${countDoneTasks(decision)}/${taskCount}` : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  inset: { paddingHorizontal: LAYOUT.cardPadding },
  row: {
    minHeight: LAYOUT.rowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: LAYOUT.gap,
    paddingVertical: 9,
  },
  text: { flex: 1 },
});
