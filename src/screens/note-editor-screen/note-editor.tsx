import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputInstance } from 'react-native';

import { ConfirmSheet } from '../../components/confirm-sheet';
import { NavigationBar } from '../../components/navigation-bar';
import { TextInput } from '../../components/text-input';
import { isNoteBlank, type Note } from '../../core/note';
import { EditorActions } from './editor-actions';
import { SaveStatus } from './save-status';
import { useNoteEditor } from './use-note-editor';

export function NoteEditor({ storedNote }: { storedNote?: Note }): ReactElement {
  const { t } = useTranslation('notes');
  const editor = useNoteEditor(storedNote);
  const { note, saveText } = editor;
  const bodyRef = useRef<TextInputInstance>(null);

  return (
    <>
      <NavigationBar
        title={t('editor.heading')}
        action={
          <EditorActions
            isBlank={isNoteBlank(note)}
            onShare={editor.shareNote}
            onDelete={editor.deleteAndLeave}
          />
        }
      />
      <View className="flex-1 px-5 pt-2">
        <SaveStatus note={note} hasFailed={editor.hasSaveFailed} onRetry={() => saveText({})} />
        <TextInput
          multiline
          variant="sectionTitle"
          label={t('editor.titleLabel')}
          placeholder={t('editor.titleLabel')}
          value={note.title}
          onChangeText={(title) => saveText({ title: title.replaceAll('\n', ' ') })}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => bodyRef.current?.focus()}
          maxFontSizeMultiplier={1.3}
          className="max-h-[115px] min-h-11 px-0 py-2 web:[field-sizing:content]"
        />
        <TextInput
          multiline
          ref={bodyRef}
          label={t('editor.bodyLabel')}
          placeholder={t('editor.bodyPlaceholder')}
          autoFocus={!storedNote}
          value={note.body}
          onChangeText={(body) => saveText({ body })}
          textAlignVertical="top"
          className="flex-1 px-0 pb-4 pt-1"
        />
      </View>
      <ConfirmSheet
        isOpen={editor.isConfirmingDiscard}
        title={t('discard.title')}
        description={t('discard.description')}
        confirmLabel={t('discard.confirm')}
        onConfirm={editor.discardAndLeave}
        onClose={editor.cancelDiscard}
      />
    </>
  );
}
