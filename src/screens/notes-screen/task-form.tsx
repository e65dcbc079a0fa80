import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { TextField } from '../../components/text-field';
import { validateTaskTitle, type Task, type TaskFields } from '../../core/task';
import { DueDateField } from './due-date-field';
import { useTaskTitleError } from './use-task-title-error';

interface TaskFormProps {
  /** Null for a new task. */
  task: Task | null;
  onDirtyChange(isDirty: boolean): void;
  onSubmit(fields: TaskFields): Promise<void>;
  onDelete(task: Task): void;
}

export function TaskForm({ task, onDirtyChange, onSubmit, onDelete }: TaskFormProps): ReactElement {
  const { t } = useTranslation(['notes', 'common']);
  const { control, handleSubmit, formState } = useForm<TaskFields>({
    defaultValues: { title: task?.title ?? '', due: task?.due ?? null },
  });
  const titleField = useController({
    control,
    name: 'title',
    rules: { validate: (title) => validateTaskTitle(title) === null },
  }).field;
  const dueField = useController({ control, name: 'due' }).field;
  const { isDirty, isSubmitted, isSubmitting } = formState;
  const titleError = useTaskTitleError(titleField.value, isSubmitted);

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  function submitForm(): void {
    if (!isSubmitting) void handleSubmit(onSubmit)();
  }

  return (
    <View className="gap-4">
      <TextField
        value={titleField.value}
        onChangeText={titleField.onChange}
        error={titleError}
        label={t('tasks.titleLabel')}
        autoFocus={task === null}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <DueDateField value={dueField.value} onChange={dueField.onChange} />
      <View className="flex-row flex-wrap gap-2.5">
        {task && (
          <Button
            variant="danger"
            label={t('common:delete')}
            onPress={() => onDelete(task)}
            className="grow"
          />
        )}
        <Button
          label={task ? t('common:save') : t('tasks.add')}
          isBusy={isSubmitting}
          onPress={submitForm}
          className="grow"
        />
      </View>
    </View>
  );
}
