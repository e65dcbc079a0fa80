import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/empty-state';
import type { Task } from '../../core/task';
import { useStoreState } from '../../hooks/use-application';
import { QuickAddField } from './quick-add-field';
import { TaskList } from './task-list';

interface TasksSegmentProps {
  onCreate(): void;
  onEdit(task: Task): void;
}

export function TasksSegment({ onCreate, onEdit }: TasksSegmentProps): ReactElement {
  const { t } = useTranslation('notes');
  const items = useStoreState('tasks', (state) => state.items);

  if (items.length === 0) {
    return (
      <EmptyState
        icon="check-circle"
        title={t('tasks.empty.title')}
        message={t('tasks.empty.message')}
        action={{ label: t('tasks.empty.action'), onPress: onCreate }}
      />
    );
  }

  return (
    <>
      <QuickAddField />
      <TaskList items={items} onEdit={onEdit} />
    </>
  );
}
