import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimePicker } from '../../components/date-time-picker';
import { SegmentedControl } from '../../components/segmented-control';
import type { WaterSettings } from '../../core/water';
import { useTimeOfDayFormat } from '../../hooks/use-time-of-day-format';

type Bound = 'start' | 'end';

interface WindowFieldProps {
  settings: WaterSettings;
  onChange(settings: WaterSettings): void;
}

export function WindowField({ settings, onChange }: WindowFieldProps): ReactElement {
  const { t } = useTranslation('water');
  const formatTime = useTimeOfDayFormat();
  const [bound, setBound] = useState<Bound>('start');
  return (
    <>
      <SegmentedControl<Bound>
        segments={[
          { value: 'start', label: t('from', { time: formatTime(settings.start) }) },
          { value: 'end', label: t('until', { time: formatTime(settings.end) }) },
        ]}
        value={bound}
        onChange={setBound}
      />
      <DateTimePicker
        mode="time"
        label={t(`${bound}Time`)}
        value={settings[bound]}
        onChange={(time) => onChange({ ...settings, [bound]: time })}
      />
    </>
  );
}
