import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/confirm-sheet';
import { Sheet } from '../../components/sheet';
import type { Task, TaskFields } from '../../core/task';
import { TaskForm } from './task-form';
import { useTaskActions } from './use-task-actions';

interface TaskSheetProps {
  /** Null for a new task. */
  task: Task | null;
  onClose(): void;
}

/** Creates or edits one task, and is open while it is mounted. */
export function TaskSheet({ task, onClose }: TaskSheetProps): ReactElement {
  const { t } = useTranslation('notes');
  const { addTask, updateTask, deleteTask } = useTaskActions();
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  async function saveTask(fields: TaskFields): Promise<void> {
    if (await (task ? updateTask(task.id, fields) : addTask(fields))) onClose();
  }

  function deleteAndClose(deletedTask: Task): void {
    onClose();
    void deleteTask(deletedTask);
  }

  return (
    <>
      <Sheet
        isOpen
        title={task ? t('tasks.edit') : t('tasks.new')}
        onClose={() => (isDirty ? setIsConfirming(true) : onClose())}
      >
        <TaskForm
          task={task}
          onDirtyChange={setIsDirty}
          onSubmit={saveTask}
          onDelete={deleteAndClose}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('discard.title')}
        description={t('discard.description')}
        confirmLabel={t('discard.confirm')}
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
