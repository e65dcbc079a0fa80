import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View, type AccessibilityActionEvent } from 'react-native';

import { SwipeableRow, type RemoveActionProps } from '../../components/swipeable-row';
import type { IndexRange } from '../../core/reorder';
import { TaskContent, type TaskContentProps } from './task-content';
import { useTaskActions } from './use-task-actions';

interface TaskRowProps extends Omit<TaskContentProps, 'onToggle' | 'buttonProps'> {
  /** Where the row is drawn, which differs from its index in the list during a drag. */
  index: number;
  range: IndexRange;
  onEdit(): void;
  onMove(toIndex: number): void;
}

/** One row of a card of tasks. The first and last row in `range` draw the card's corners. */
export function TaskRow({ index, range, onEdit, onMove, ...content }: TaskRowProps): ReactElement {
  const { t } = useTranslation(['notes', 'common']);
  const { toggleTask, deleteTask } = useTaskActions();
  const { firstIndex, lastIndex } = range;
  const isLast = index === lastIndex;
  const corners = `${index === firstIndex ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`;

  const moves = [
    { name: 'moveUp', label: t('tasks.moveUp'), toIndex: index - 1 },
    { name: 'moveDown', label: t('tasks.moveDown'), toIndex: index + 1 },
    { name: 'moveToTop', label: t('tasks.moveToTop'), toIndex: firstIndex },
  ].filter(({ toIndex }) => toIndex !== index && toIndex >= firstIndex && toIndex <= lastIndex);

  function addMoveActions(removeProps: RemoveActionProps): RemoveActionProps {
    return {
      accessibilityActions: [
        ...moves.map(({ name, label }) => ({ name, label })),
        ...(removeProps.accessibilityActions ?? []),
      ],
      onAccessibilityAction(event: AccessibilityActionEvent) {
        const move = moves.find(({ name }) => name === event.nativeEvent.actionName);
        if (event.nativeEvent.actionName === 'remove') removeProps.onAccessibilityAction?.(event);
        if (!move) return;
        onMove(move.toIndex);
        const position = move.toIndex - firstIndex + 1;
        AccessibilityInfo.announceForAccessibility(t('tasks.moved', { position }));
      },
    };
  }

  return (
    <SwipeableRow
      actionLabel={t('common:delete')}
      className={corners}
      onRemove={() => deleteTask(content.task)}
    >
      {(removeProps) => (
        // The last row's border replaces padding, so that a drag changes no row's height.
        <View
          className={`border-x border-t border-outline bg-surface ${corners} ${isLast ? 'border-b' : 'pb-px'}`}
        >
          <TaskContent
            {...content}
            onToggle={() => toggleTask(content.task)}
            buttonProps={{
              ...addMoveActions(removeProps),
              accessibilityHint: t('tasks.editHint'),
              onPress: onEdit,
            }}
          />
        </View>
      )}
    </SwipeableRow>
  );
}
