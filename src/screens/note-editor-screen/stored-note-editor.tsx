import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/empty-state';
import { NavigationBar } from '../../components/navigation-bar';
import { Skeleton } from '../../components/skeleton';
import type { Note } from '../../core/note';
import { useStores } from '../../hooks/use-application';
import { NoteEditor } from './note-editor';

/** Reads a note's body, which the list does not hold, and then edits it. */
export function StoredNoteEditor({ noteId }: { noteId: string }): ReactElement {
  const { t } = useTranslation(['notes', 'common']);
  const { notes } = useStores();
  const [result, setResult] = useState<{ note: Note | null } | null>(null);
  const isLoading = result === null;

  useEffect(() => {
    if (isLoading) void notes.read(noteId).then((note) => setResult({ note }));
  }, [isLoading, noteId, notes]);

  if (result?.note) return <NoteEditor storedNote={result.note} />;
  return (
    <>
      <NavigationBar title={t('editor.heading')} />
      {isLoading ? (
        <View role="progressbar" aria-label={t('common:loading')} className="gap-3 px-5 pt-3">
          <Skeleton className="h-3 w-32 rounded-full" />
          <Skeleton className="my-1 h-7 w-3/5 rounded-full" />
          <Skeleton className="h-3.5 rounded-full" />
          <Skeleton className="h-3.5 w-4/5 rounded-full" />
        </View>
      ) : (
        <EmptyState
          icon="file-text"
          title={t('editor.unreadable.title')}
          message={t('editor.unreadable.message')}
          action={{ label: t('common:retry'), onPress: () => setResult(null) }}
        />
      )}
    </>
  );
}
