import type { ReactElement } from 'react';

import { Screen } from '../../components/screen';
import type { ScreenProps } from '../../hooks/use-app-navigation';
import { NoteEditor } from './note-editor';
import { StoredNoteEditor } from './stored-note-editor';

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactElement {
  const noteId = route.params?.noteId;
  return (
    <Screen hasBottomInset>
      {noteId ? <StoredNoteEditor key={noteId} noteId={noteId} /> : <NoteEditor />}
    </Screen>
  );
}
