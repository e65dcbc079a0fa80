import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { DEFAULT_ALARM_DRAFT, type AlarmDraft } from '../../core/alarm';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useApplication } from '../../hooks/use-application';

interface AlarmEditorModel {
  control: Control<AlarmDraft>;
  isSaving: boolean;
  isDiscardPromptOpen: boolean;
  save(): void;
  remove(): void;
  discardChanges(): void;
  keepEditing(): void;
}

export function useAlarmEditorScreen(alarmId?: string): AlarmEditorModel {
  const navigation = useAppNavigation();
  const { services, stores } = useApplication();
  const { time, days, soundId, label } =
    (alarmId && stores.alarms.find(alarmId)) || DEFAULT_ALARM_DRAFT;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { time, days, soundId, label },
  });
  const [isFinished, setIsFinished] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(formState.isDirty && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  useEffect(() => stores.alarmSound.stopPreview, [stores]);

  async function saveAlarm(draft: AlarmDraft): Promise<void> {
    if (!(await stores.alarms.save(draft, alarmId))) return;
    services.haptics.playLightImpact();
    setIsFinished(true);
  }

  return {
    control,
    isSaving: formState.isSubmitting || isFinished,
    isDiscardPromptOpen: blockedAction !== null,
    save: () => handleSubmit(saveAlarm)(),
    async remove() {
      if (alarmId && (await stores.alarms.remove(alarmId))) setIsFinished(true);
    },
    discardChanges() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    keepEditing: () => setBlockedAction(null),
  };
}
