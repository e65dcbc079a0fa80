import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable, type TouchableProps } from '../../components/touchable';
import { isTaskOverdue, type Task } from '../../core/task';

export interface TaskContentProps {
  task: Task;
  today: string;
  formatDay(date: string): string;
  handle: ReactNode;
  onToggle?(): void;
  /** For the button that holds the title. */
  buttonProps?: Omit<TouchableProps, 'label'>;
}

/** The checkbox, title, due date and drag handle of a task, with no background. */
export function TaskContent(props: TaskContentProps): ReactElement {
  const { task, today, formatDay, handle, onToggle, buttonProps } = props;
  const { t } = useTranslation('notes');
  const isOverdue = isTaskOverdue(task, today);
  const day = task.due && formatDay(task.due);
  const dueLabel = isOverdue ? t('tasks.overdue', { day }) : day;

  return (
    <View className="min-h-[60px] flex-row">
      <Touchable
        role="checkbox"
        label={task.title}
        aria-checked={task.done}
        onPress={onToggle}
        className="w-[50px] justify-center pl-3.5"
      >
        <View
          className={`h-6 w-6 items-center justify-center rounded-full border-[1.5px] ${task.done ? 'border-active bg-active' : 'border-inactive bg-transparent'}`}
        >
          {task.done && <Icon name="check" size={14} color="inverse" />}
        </View>
      </Touchable>
      <Touchable
        {...buttonProps}
        label={dueLabel ? `${task.title}, ${dueLabel}` : task.title}
        className="flex-1 justify-center py-2.5"
      >
        <Text
          variant="item"
          color={task.done ? 'inactive' : 'primary'}
          style={task.done && { textDecorationLine: 'line-through' }}
        >
          {task.title}
        </Text>
        {dueLabel && (
          <Text variant="caption" color={isOverdue ? 'danger' : 'secondary'}>
            {dueLabel}
          </Text>
        )}
      </Touchable>
      {handle}
    </View>
  );
}
