import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { IconButton } from '../../components/icon-button';
import { NavigationBar } from '../../components/navigation-bar';
import { Screen } from '../../components/screen';
import { SegmentedControl } from '../../components/segmented-control';
import type { Task } from '../../core/task';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useStores, useStoreState } from '../../hooks/use-application';
import { NotesSegment } from './notes-segment';
import { TaskSheet } from './task-sheet';
import { TasksSegment } from './tasks-segment';

export function NotesScreen(): ReactElement {
  const { t } = useTranslation('notes');
  const navigation = useAppNavigation();
  const { notesScreen } = useStores();
  const segment = useStoreState('notesScreen', (state) => state.segment);
  const [taskSheet, setTaskSheet] = useState<{ task: Task | null } | null>(null);

  function createItem(): void {
    if (segment === 'notes') navigation.navigate('NoteEditor');
    else setTaskSheet({ task: null });
  }

  function editTask(task: Task): void {
    Keyboard.dismiss();
    setTaskSheet({ task });
  }

  function closeTaskSheet(): void {
    Keyboard.dismiss();
    setTaskSheet(null);
  }

  return (
    <Screen>
      <NavigationBar
        title={t('title')}
        action={<IconButton icon="plus" label={t(`${segment}.new`)} onPress={createItem} />}
      />
      <View className="px-5 pb-3 pt-1">
        <SegmentedControl
          segments={[
            { value: 'notes', label: t('segments.notes') },
            { value: 'tasks', label: t('segments.tasks') },
          ]}
          value={segment}
          onChange={(value) => notesScreen.update({ segment: value })}
        />
      </View>
      {segment === 'notes' ? (
        <NotesSegment onCreate={createItem} />
      ) : (
        <TasksSegment onCreate={createItem} onEdit={editTask} />
      )}
      {taskSheet && <TaskSheet task={taskSheet.task} onClose={closeTaskSheet} />}
    </Screen>
  );
}
