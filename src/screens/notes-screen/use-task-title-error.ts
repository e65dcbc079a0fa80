import { useTranslation } from 'react-i18next';

import { MAX_TASK_TITLE_LENGTH, validateTaskTitle } from '../../core/task';

/** Returns the message for an invalid `title`. An empty one is no mistake until it is submitted. */
export function useTaskTitleError(title: string, isSubmitted = false): string | undefined {
  const { t } = useTranslation('notes');
  const errorCode = validateTaskTitle(title);
  if (errorCode === null || (errorCode === 'title_empty' && !isSubmitted)) return undefined;
  return t(`tasks.errors.${errorCode}`, { maxLength: MAX_TASK_TITLE_LENGTH });
}
