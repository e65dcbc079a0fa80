import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatLocalDate } from '../../core/local-date';
import type { NoteSummary } from '../../core/note';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useStores } from '../../hooks/use-application';
import { useClockFormat } from '../../hooks/use-clock-format';
import { useDayFormat } from '../../hooks/use-day-format';
import { useDeleteNote } from '../../hooks/use-delete-note';
import { pagedListProps } from './paged-list-props';
import { NoteCard } from './note-card';

export function NoteList({ items }: { items: NoteSummary[] }): ReactElement {
  const { t } = useTranslation('notes');
  const navigation = useAppNavigation();
  const { notes, toast } = useStores();
  const deleteNote = useDeleteNote();
  const formatDay = useDayFormat();
  const formatClockTime = useClockFormat();

  /** Undo needs the body, which the list has not loaded. */
  async function removeNote(id: string): Promise<void> {
    const note = await notes.read(id);
    if (note) await deleteNote(note);
    else toast.show({ message: t('readFailed') });
  }

  function renderNote({ item }: { item: NoteSummary }): ReactElement {
    const updatedAt = new Date(item.updatedAt);
    return (
      <View className="pb-3">
        <NoteCard
          note={item}
          timeLabel={`${formatDay(formatLocalDate(updatedAt))} · ${formatClockTime(updatedAt)}`}
          onOpen={() => navigation.navigate('NoteEditor', { noteId: item.id })}
          onRemove={() => removeNote(item.id)}
        />
      </View>
    );
  }

  return (
    <FlashList
      {...pagedListProps}
      data={items}
      keyExtractor={(note) => note.id}
      renderItem={renderNote}
      onEndReached={notes.loadMore}
    />
  );
}
