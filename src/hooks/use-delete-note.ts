import { useTranslation } from 'react-i18next';

import type { Note } from '../core/note';
import { useStores } from './use-application';

/** Returns a function that deletes a note, offers Undo and resolves to whether it succeeded. */
export function useDeleteNote(): (note: Note) => Promise<boolean> {
  const { t } = useTranslation(['notes', 'common']);
  const { notes, toast } = useStores();

  return async (note) => {
    if (!(await notes.remove(note.id))) return false;
    toast.show({
      message: t('notes.deleted'),
      action: { label: t('common:undo'), onPress: () => notes.restore(note) },
    });
    return true;
  };
}
