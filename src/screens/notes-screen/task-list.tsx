import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeading } from '../../components/section-heading';
import type { IndexRange, Move } from '../../core/reorder';
import type { Task } from '../../core/task';
import { useStores } from '../../hooks/use-application';
import { useDayFormat } from '../../hooks/use-day-format';
import { useToday } from '../../hooks/use-today';
import { DragHandle, DragHandleIcon } from './drag-handle';
import { DragCell, DragOverlay } from './drag-layers';
import { pagedListProps } from './paged-list-props';
import { TaskContent } from './task-content';
import { TaskRow } from './task-row';
import { useDragReorder } from './use-drag-reorder';

/** Null stands for the heading of the done tasks. */
type TaskListEntry = Task | null;

function createEntries(items: Task[]): TaskListEntry[] {
  const doneIndex = items.findIndex((task) => task.done);
  return doneIndex < 0 ? items : [...items.slice(0, doneIndex), null, ...items.slice(doneIndex)];
}

interface TaskListProps {
  items: Task[];
  onEdit(task: Task): void;
}

export function TaskList({ items, onEdit }: TaskListProps): ReactElement {
  const { t } = useTranslation('notes');
  const { tasks } = useStores();
  const dateProps = { today: useToday(), formatDay: useDayFormat() };
  const listRef = useRef<FlashListRef<TaskListEntry>>(null);
  const entries = useMemo(() => createEntries(items), [items]);
  const headingIndex = entries.includes(null) ? entries.indexOf(null) : entries.length;

  // Brings a new task into view.
  const firstTaskId = items[0]?.id;
  useEffect(() => listRef.current?.scrollToTop(), [firstTaskId]);

  /** A task moves only among the open tasks, or among the done ones. */
  function getRange(index: number): IndexRange {
    return index < headingIndex
      ? { firstIndex: 0, lastIndex: headingIndex - 1 }
      : { firstIndex: headingIndex + 1, lastIndex: entries.length - 1 };
  }

  function moveEntry({ fromIndex, toIndex }: Move): void {
    const [task, target] = [entries[fromIndex], entries[toIndex]];
    if (task && target && task !== target) void tasks.move(task.id, target.id);
  }

  const { dragStore, draggedIndex, translationY, startDrag, endDrag } = useDragReorder(
    listRef,
    getRange,
    moveEntry,
  );
  const draggedTask = draggedIndex === null ? null : entries[draggedIndex];

  function renderEntry({ item, index }: { item: TaskListEntry; index: number }): ReactElement {
    if (item === null) return <SectionHeading title={t('tasks.doneHeading')} />;
    return (
      <DragCell dragStore={dragStore} index={index}>
        {(drawnIndex) => (
          <TaskRow
            {...dateProps}
            task={item}
            index={drawnIndex}
            range={getRange(index)}
            handle={
              <DragHandle
                translationY={translationY}
                onStart={() => startDrag(index)}
                onEnd={endDrag}
              />
            }
            onEdit={() => onEdit(item)}
            onMove={(toIndex) => moveEntry({ fromIndex: index, toIndex })}
          />
        )}
      </DragCell>
    );
  }

  return (
    <View className="flex-1">
      <FlashList
        {...pagedListProps}
        ref={listRef}
        data={entries}
        keyExtractor={(entry) => entry?.id ?? 'heading'}
        getItemType={(entry) => (entry ? 'task' : 'heading')}
        renderItem={renderEntry}
        onEndReached={tasks.loadMore}
      />
      {draggedTask && (
        <DragOverlay dragStore={dragStore} translationY={translationY}>
          <TaskContent {...dateProps} task={draggedTask} handle={<DragHandleIcon />} />
        </DragOverlay>
      )}
    </View>
  );
}
