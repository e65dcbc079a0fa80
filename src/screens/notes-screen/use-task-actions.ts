import { useTranslation } from 'react-i18next';

import type { Task, TaskFields } from '../../core/task';
import { useApplication } from '../../hooks/use-application';

interface TaskActions {
  addTask(fields: TaskFields): Promise<boolean>;
  updateTask(id: string, fields: TaskFields): Promise<boolean>;
  /** Completing offers Undo, since the task may move far out of view. */
  toggleTask(task: Task): Promise<void>;
  /** Offers Undo. */
  deleteTask(task: Task): Promise<void>;
}

export function useTaskActions(): TaskActions {
  const { t } = useTranslation(['notes', 'common']);
  const { services, stores } = useApplication();
  const { tasks, toast } = stores;

  function offerUndo(message: string, undo: () => void): void {
    toast.show({ message, action: { label: t('common:undo'), onPress: undo } });
  }

  return {
    addTask(fields) {
      services.haptics.playLightImpact();
      return tasks.add(fields);
    },

    updateTask(id, fields) {
      services.haptics.playLightImpact();
      return tasks.update(id, fields);
    },

    async toggleTask({ id, done }) {
      services.haptics.playLightImpact();
      const isSaved = await tasks.setDone(id, !done);
      if (isSaved && !done) offerUndo(t('tasks.completed'), () => tasks.setDone(id, false));
    },

    async deleteTask(task) {
      if (await tasks.remove(task.id)) offerUndo(t('tasks.deleted'), () => tasks.restore(task));
    },
  };
}
