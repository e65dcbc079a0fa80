import { useRef, type ComponentRef, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/button';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { IconButton } from '../../components/icon-button';
import { NavigationBar } from '../../components/navigation-bar';
import { Screen } from '../../components/screen';
import { TextField } from '../../components/text-field';
import { MAX_ALARM_LABEL_LENGTH } from '../../core/alarm';
import type { ScreenProps } from '../../hooks/use-app-navigation';
import { ScheduleFields } from './schedule-fields';
import { SoundField } from './sound-field';
import { useAlarmEditorScreen } from './use-alarm-editor-screen';

export function AlarmEditorScreen({ route }: ScreenProps<'AlarmEditor'>): ReactElement {
  const { t } = useTranslation('alarms');
  const alarmId = route.params?.alarmId;
  const editor = useAlarmEditorScreen(alarmId);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isLabelFocusedRef = useRef(false);

  return (
    <Screen hasBottomInset>
      <NavigationBar
        title={t(alarmId ? 'editor.editTitle' : 'editor.newTitle')}
        action={
          alarmId && (
            <IconButton icon="trash-2" label={t('editor.delete')} onPress={editor.remove} />
          )
        }
      />
      <ScrollView
        ref={scrollViewRef}
        // The keyboard shortens the view, which would hide the label at its end.
        onLayout={() => isLabelFocusedRef.current && scrollViewRef.current?.scrollToEnd()}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerClassName="px-5 pb-3"
      >
        <ScheduleFields control={editor.control} />
        <SoundField control={editor.control} />
        <View className="pt-5">
          <Controller
            control={editor.control}
            name="label"
            render={({ field }) => (
              <TextField
                label={t('editor.label')}
                placeholder={t('editor.labelPlaceholder')}
                maxLength={MAX_ALARM_LABEL_LENGTH}
                returnKeyType="done"
                value={field.value}
                onChangeText={field.onChange}
                onFocus={() => (isLabelFocusedRef.current = true)}
                onBlur={() => (isLabelFocusedRef.current = false)}
              />
            )}
          />
        </View>
      </ScrollView>
      <Button
        label={t('editor.save')}
        isBusy={editor.isSaving}
        onPress={editor.save}
        className="mx-5 mb-3 mt-2"
      />
      <ConfirmSheet
        isOpen={editor.isDiscardPromptOpen}
        title={t('editor.discardTitle')}
        description={t('editor.discardMessage')}
        confirmLabel={t('editor.discard')}
        onConfirm={editor.discardChanges}
        onClose={editor.keepEditing}
      />
    </Screen>
  );
}
