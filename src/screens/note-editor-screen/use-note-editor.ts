import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { joinNoteText, type Note, type NoteText } from '../../core/note';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useApplication } from '../../hooks/use-application';
import { useDeleteNote } from '../../hooks/use-delete-note';

interface NoteEditor {
  note: Note;
  hasSaveFailed: boolean;
  /** Whether the user tried to leave after a failed save. */
  isConfirmingDiscard: boolean;
  /** Saves the note with `changes`; with none, it repeats a failed save. */
  saveText(changes: Partial<NoteText>): Promise<void>;
  shareNote(): void;
  deleteAndLeave(): Promise<void>;
  discardAndLeave(): void;
  cancelDiscard(): void;
}

/** Without `storedNote`, the note is new and reaches the database with its first character. */
export function useNoteEditor(storedNote?: Note): NoteEditor {
  const navigation = useAppNavigation();
  const { services, stores } = useApplication();
  const deleteNote = useDeleteNote();
  const [note, setNote] = useState<Note>(
    () =>
      storedNote ?? {
        id: services.createId(),
        title: '',
        body: '',
        updatedAt: new Date().toISOString(),
      },
  );
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasSaveFailed, ({ data }) => setBlockedAction(data.action));

  return {
    note,
    hasSaveFailed,
    isConfirmingDiscard: blockedAction !== null,

    async saveText(changes) {
      const editedNote = { ...note, ...changes, updatedAt: new Date().toISOString() };
      setNote(editedNote);
      setHasSaveFailed(!(await stores.notes.save(editedNote)));
    },

    shareNote: () => void services.shareText(joinNoteText(note)),

    async deleteAndLeave() {
      if ((await deleteNote(note)) && navigation.isFocused()) navigation.goBack();
    },

    discardAndLeave() {
      if (blockedAction) navigation.dispatch(blockedAction);
    },

    cancelDiscard: () => setBlockedAction(null),
  };
}
