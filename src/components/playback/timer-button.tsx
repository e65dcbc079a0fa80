import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreState } from '../../hooks/use-application';
import { useClockFormat } from '../../hooks/use-clock-format';
import { Sheet } from '../sheet';
import { Countdown } from './countdown';
import { TimerOptions } from './timer-options';
import { TransportAction } from './transport-action';

export function TimerButton({ disabled }: { disabled?: boolean }): ReactElement {
  const { t } = useTranslation('timer');
  const formatClockTime = useClockFormat();
  const timer = useStoreState('playback', (state) => state.timer);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  // The label names the end time, so that a screen reader has nothing to announce every second.
  const time = timer && formatClockTime(timer.endsAtMs);

  return (
    <>
      <TransportAction
        icon="moon"
        label={time ? t('activeLabel', { time }) : t('title')}
        caption={timer ? <Countdown timer={timer} /> : t('button')}
        disabled={disabled && !timer}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('title')}
        description={time ? t('activeDescription', { time }) : t('description')}
        onClose={closeSheet}
      >
        <TimerOptions onDone={closeSheet} />
      </Sheet>
    </>
  );
}
