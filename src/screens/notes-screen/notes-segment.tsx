import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/empty-state';
import { SearchField } from '../../components/search-field';
import { useStores, useStoreState } from '../../hooks/use-application';
import { NoteList } from './note-list';

export function NotesSegment({ onCreate }: { onCreate(): void }): ReactElement {
  const { t } = useTranslation('notes');
  const { notes } = useStores();
  const { items, query } = useStoreState('notes', (state) => state);
  const [searchText, setSearchText] = useState('');

  // This also runs on the return from the editor, and shows its changes.
  useFocusEffect(useCallback(() => void notes.search(searchText), [notes, searchText]));

  if (items.length === 0 && query === '' && searchText === '') {
    return (
      <EmptyState
        icon="edit-3"
        title={t('notes.empty.title')}
        message={t('notes.empty.message')}
        action={{ label: t('notes.empty.action'), onPress: onCreate }}
      />
    );
  }

  return (
    <>
      <View className="px-5 pb-3">
        <SearchField label={t('notes.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      {items.length > 0 ? (
        // The key returns the list to its top for each new search.
        <NoteList key={query} items={items} />
      ) : (
        <EmptyState
          icon="search"
          title={t('notes.noResults.title')}
          message={t('notes.noResults.message')}
          action={{ label: t('notes.noResults.action'), onPress: () => setSearchText('') }}
        />
      )}
    </>
  );
}
