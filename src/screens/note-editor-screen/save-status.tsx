import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import { Text } from '../../components/text';
import { formatLocalDate } from '../../core/local-date';
import { isNoteBlank, type Note } from '../../core/note';
import { useClockFormat } from '../../hooks/use-clock-format';
import { useDayFormat } from '../../hooks/use-day-format';

interface SaveStatusProps {
  note: Note;
  hasFailed: boolean;
  onRetry(): void;
}

export function SaveStatus({ note, hasFailed, onRetry }: SaveStatusProps): ReactElement {
  const { t } = useTranslation(['notes', 'common']);
  const formatDay = useDayFormat();
  const formatClockTime = useClockFormat();

  if (hasFailed) {
    return (
      <Banner
        isError
        icon="alert-circle"
        message={t('editor.saveFailed')}
        action={{ label: t('common:retry'), onPress: onRetry }}
      />
    );
  }

  const updatedAt = new Date(note.updatedAt);
  const savedAt = { day: formatDay(formatLocalDate(updatedAt)), time: formatClockTime(updatedAt) };
  return (
    <Text variant="caption" color="secondary" tabular>
      {isNoteBlank(note) ? t('editor.savesAsYouType') : t('editor.saved', savedAt)}
    </Text>
  );
}
