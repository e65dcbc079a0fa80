import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { TextInput } from '../../components/text-input';
import { useStores, useStoreState } from '../../hooks/use-application';
import { useTaskActions } from './use-task-actions';
import { useTaskTitleError } from './use-task-title-error';

/** Adds tasks one after another: the keyboard stays up until an empty line is submitted. */
export function QuickAddField(): ReactElement {
  const { t } = useTranslation('notes');
  const { notesScreen } = useStores();
  const { addTask } = useTaskActions();
  const title = useStoreState('notesScreen', (state) => state.taskDraft);
  const error = useTaskTitleError(title);
  const isBlank = title.trim() === '';

  async function submitTask(): Promise<void> {
    if (isBlank) return Keyboard.dismiss();
    if (error) return;
    // Clearing first keeps the start of the next task, which may be typed during the save.
    notesScreen.update({ taskDraft: '' });
    if (await addTask({ title, due: null })) return;
    notesScreen.update({ taskDraft: title + notesScreen.getState().taskDraft });
  }

  return (
    <View className="gap-2 px-5 pb-3">
      <View className="min-h-11 flex-row items-center gap-2 rounded-full bg-raised pl-4">
        <Icon name="plus" size={18} color="secondary" />
        <TextInput
          value={title}
          onChangeText={(taskDraft) => notesScreen.update({ taskDraft })}
          label={t('tasks.quickAdd')}
          placeholder={t('tasks.quickAdd')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={submitTask}
          className="min-h-11 min-w-0 flex-1"
        />
        {!isBlank && (
          <IconButton
            icon="arrow-up"
            variant="primary"
            label={t('tasks.add')}
            disabled={error !== undefined}
            onPress={submitTask}
          />
        )}
      </View>
      {error && (
        <Text variant="caption" color="danger" role="alert" aria-live="polite" className="px-4">
          {error}
        </Text>
      )}
    </View>
  );
}
