import { useLocales } from 'expo-localization';
import type { ReactElement } from 'react';

import { useApplication } from '../../hooks/use-application';
import { useClockFormat } from '../../hooks/use-clock-format';
import { Icon } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { usePickerProps, type DateTimePickerProps } from './use-picker-props';

/** A form's date or time: wheels on iOS, and on Android a large value that opens the dialog. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { systemPicker } = useApplication().services;
  const [{ languageTag }] = useLocales();
  const formatClockTime = useClockFormat();
  const pickerProps = usePickerProps(props);
  if (systemPicker.kind === 'inline') return <systemPicker.Wheels {...pickerProps} />;

  const isDate = props.mode === 'date';
  const text = isDate
    ? pickerProps.value.toLocaleDateString(languageTag, { dateStyle: 'medium' })
    : formatClockTime(pickerProps.value);
  return (
    <Touchable
      label={`${props.label}, ${text}`}
      onPress={() => systemPicker.open(pickerProps)}
      className="flex-row items-center justify-center gap-3 rounded-card bg-raised px-4 py-6"
    >
      <Text variant={isDate ? 'numeral' : 'largeNumeral'} className="shrink">
        {text}
      </Text>
      <Icon name="edit-2" size={18} color="secondary" />
    </Touchable>
  );
}
