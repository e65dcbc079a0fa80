import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { setDate } from 'date-fns/setDate';
import { setHours } from 'date-fns/setHours';
import { setMinutes } from 'date-fns/setMinutes';
import { setMonth } from 'date-fns/setMonth';
import { setYear } from 'date-fns/setYear';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PickerProps, SystemPicker } from '../../src/services/date-time-picker';
import { ROW_HEIGHT, Wheel } from './browser-wheel';

const YEAR_COUNT = 11;

function createOptions(count: number, format: (index: number) => string | number): string[] {
  return Array.from({ length: count }, (_, index) => String(format(index)));
}

function TimeWheels({ value, is24Hour, onChange }: PickerProps): ReactElement {
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  const usesPeriod = is24Hour === undefined ? hour12 : !is24Hour;
  const hourCount = usesPeriod ? 12 : 24;
  const hourIndex = value.getHours() % hourCount;
  const firstHour = value.getHours() - hourIndex;
  return (
    <>
      <Wheel
        label="Hour"
        options={createOptions(hourCount, (hour) =>
          lightFormat(setHours(value, hour), usesPeriod ? 'h' : 'HH'),
        )}
        selectedIndex={hourIndex}
        onSelect={(index) => onChange(setHours(value, firstHour + index))}
      />
      <Wheel
        label="Minute"
        options={createOptions(60, (minute) => lightFormat(setMinutes(value, minute), 'mm'))}
        selectedIndex={value.getMinutes()}
        onSelect={(minute) => onChange(setMinutes(value, minute))}
      />
      {usesPeriod && (
        <Wheel
          label="Period"
          options={['AM', 'PM']}
          selectedIndex={firstHour / 12}
          onSelect={(index) => onChange(setHours(value, index * 12 + hourIndex))}
        />
      )}
    </>
  );
}

function DateWheels({ value, onChange }: PickerProps): ReactElement {
  const firstYear = Math.min(value.getFullYear(), new Date().getFullYear() - 2);
  return (
    <>
      <Wheel
        label="Day"
        options={createOptions(getDaysInMonth(value), (index) => index + 1)}
        selectedIndex={value.getDate() - 1}
        onSelect={(index) => onChange(setDate(value, index + 1))}
      />
      <Wheel
        label="Month"
        options={createOptions(12, (month) =>
          setMonth(value, month).toLocaleDateString('en', { month: 'short' }),
        )}
        selectedIndex={value.getMonth()}
        onSelect={(month) => onChange(setMonth(value, month))}
      />
      <Wheel
        label="Year"
        options={createOptions(YEAR_COUNT, (index) => firstYear + index)}
        selectedIndex={value.getFullYear() - firstYear}
        onSelect={(index) => onChange(setYear(value, firstYear + index))}
      />
    </>
  );
}

function Wheels(props: PickerProps): ReactElement {
  return (
    <View role="group" aria-label={props.label} className="flex-row justify-center">
      <View
        className="absolute inset-x-0 rounded-thumbnail bg-active/10"
        style={{ top: 2 * ROW_HEIGHT, height: ROW_HEIGHT }}
      />
      {props.mode === 'time' ? <TimeWheels {...props} /> : <DateWheels {...props} />}
    </View>
  );
}

/** Stands in for the iOS wheels, which draw nothing in a browser. */
export const browserPicker: SystemPicker = { kind: 'inline', Wheels };
