import type { BaseAudioContext } from 'react-native-audio-api';

export interface AudioTimeout {
  cancel(): void;
}

/**
 * Calls `callback` after `delaySec` on the audio clock, which keeps running in the Android
 * background while JavaScript timers do not. The caller must keep the result: garbage collection
 * of the source node would drop the callback.
 */
export function setAudioTimeout(
  context: BaseAudioContext,
  delaySec: number,
  callback: () => void,
): AudioTimeout {
  let isPending = true;
  const source = context.createConstantSource();
  source.offset.value = 0;
  source.connect(context.destination);
  source.onEnded = () => {
    source.onEnded = null;
    source.disconnect();
    if (!isPending) return;
    isPending = false;
    callback();
  };
  source.start();
  source.stop(context.currentTime + delaySec);

  return {
    cancel() {
      if (isPending) source.stop();
      isPending = false;
    },
  };
}
