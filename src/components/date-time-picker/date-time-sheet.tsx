import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimePicker } from '.';
import { useApplication } from '../../hooks/use-application';
import { Button } from '../button';
import { Sheet } from '../sheet';
import { usePickerProps, type DateTimePickerProps } from './use-picker-props';

interface DateTimeSheetProps extends DateTimePickerProps {
  isOpen: boolean;
  /** Called after a choice too. */
  onClose(): void;
}

function PickerForm({ value, onChange, ...props }: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(value);
  return (
    <View className="gap-4">
      <DateTimePicker {...props} value={draft} onChange={setDraft} />
      <Button label={t('done')} onPress={() => onChange(draft)} />
    </View>
  );
}

/** Asks for one date or time: in a sheet on iOS, and in the system's dialog on Android. */
export function DateTimeSheet({ isOpen, onClose, ...props }: DateTimeSheetProps): ReactElement {
  const { systemPicker } = useApplication().services;

  function confirmValue(value: string): void {
    props.onChange(value);
    onClose();
  }

  const pickerProps = usePickerProps({ ...props, onChange: confirmValue });
  const openDialog = useEffectEvent(() => {
    if (systemPicker.kind === 'dialog') systemPicker.open({ ...pickerProps, onCancel: onClose });
  });
  useEffect(() => {
    if (isOpen) openDialog();
  }, [isOpen]);

  return (
    <Sheet isOpen={isOpen && systemPicker.kind === 'inline'} title={props.label} onClose={onClose}>
      <PickerForm {...props} onChange={confirmValue} />
    </Sheet>
  );
}
