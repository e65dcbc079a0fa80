import type { AudioBuffer, AudioContext } from 'react-native-audio-api';

import { getFadeGain } from '../../core/sleep-timer';
import { setAudioTimeout, type AudioTimeout } from './audio-timeout';
import { createGainEnvelope, type EnvelopePoint } from './gain-envelope';
import { startLoopVoice, type LoopVoice } from './loop-voice';
import { createPeakLimiter } from './peak-limiter';

/** The catalog's rate. Resampling while decoding would put a click at every loop point. */
export const SAMPLE_RATE = 48_000;

const RELEASE_SEC = 0.3;
const OUTPUT_RAMP_SEC = 0.15;
const FADE_RECOVERY_SEC = 1;

export interface SleepFade {
  remainingSec: number;
  fadeSec: number;
  onEnd(): void;
}

export interface AudioEngine {
  decode(fileUri: string): Promise<AudioBuffer>;
  startLoop(soundId: string, buffer: AudioBuffer, gain: number): void;
  setLoopGain(soundId: string, gain: number): void;
  stopLoop(soundId: string): void;
  /** Schedules the fade and its end on the audio clock; null restores the full level. */
  setSleepFade(fade: SleepFade | null): void;
  /** Ramps the output up. The audio clock must be started with `startClock`. */
  unmute(): void;
  /** Ramps the output down and calls `onSilent`, unless `unmute` comes first. */
  mute(onSilent: () => void): void;
  /** Silences the output without a ramp, for when the route or the clock is already gone. */
  muteImmediately(): void;
  startClock(): Promise<void>;
  stopClock(): Promise<void>;
  close(): Promise<void>;
}

function planFade({ remainingSec, fadeSec }: SleepFade, recoverySec: number): EnvelopePoint[] {
  const fadeStartSec = remainingSec - fadeSec;
  const delaysSec = [
    ...(recoverySec < remainingSec ? [recoverySec] : []),
    ...(recoverySec < fadeStartSec ? [fadeStartSec] : []),
    remainingSec,
  ];
  return delaysSec.map((delaySec) => ({
    delaySec,
    gain: getFadeGain(remainingSec - delaySec, fadeSec),
  }));
}

/** Builds the graph: loop -> slot gain -> limiter -> fade gain -> output gain -> destination. */
export function createAudioEngine(context: AudioContext): AudioEngine {
  const output = createGainEnvelope(context, 0);
  const fade = createGainEnvelope(context, 1);
  output.node.connect(context.destination);
  fade.node.connect(output.node);
  const mixInput = createPeakLimiter(context, fade.node);

  const voices = new Map<string, LoopVoice>();
  const stoppingVoices = new Set<LoopVoice>();
  let isMuted = true;
  let fadeTimeout: AudioTimeout | null = null;
  let muteTimeout: AudioTimeout | null = null;

  return {
    decode: (fileUri) => context.decodeAudioData(fileUri),

    startLoop(soundId, buffer, gain) {
      voices.set(soundId, startLoopVoice(context, mixInput, buffer, gain));
    },

    setLoopGain: (soundId, gain) => voices.get(soundId)?.setGain(gain),

    stopLoop(soundId) {
      const voice = voices.get(soundId);
      if (!voice) return;
      voices.delete(soundId);
      stoppingVoices.add(voice);
      // A loop that was removed during a pause must not be heard when playback resumes.
      const isSilent = isMuted && !muteTimeout;
      voice.stop(isSilent ? 0 : RELEASE_SEC, () => stoppingVoices.delete(voice));
    },

    setSleepFade(sleepFade) {
      fadeTimeout?.cancel();
      fadeTimeout = sleepFade && setAudioTimeout(context, sleepFade.remainingSec, sleepFade.onEnd);
      const recoverySec = isMuted ? OUTPUT_RAMP_SEC : FADE_RECOVERY_SEC;
      if (sleepFade) fade.rampThrough(planFade(sleepFade, recoverySec));
      else fade.rampTo(1, recoverySec);
    },

    unmute() {
      isMuted = false;
      muteTimeout?.cancel();
      muteTimeout = null;
      output.rampTo(1, OUTPUT_RAMP_SEC);
    },

    mute(onSilent) {
      isMuted = true;
      muteTimeout?.cancel();
      output.rampTo(0, OUTPUT_RAMP_SEC);
      muteTimeout = setAudioTimeout(context, OUTPUT_RAMP_SEC, () => {
        muteTimeout = null;
        onSilent();
      });
    },

    muteImmediately() {
      isMuted = true;
      muteTimeout?.cancel();
      muteTimeout = null;
      output.jumpTo(0);
    },

    startClock: () => context.resume(),
    stopClock: () => context.suspend(),

    close() {
      fadeTimeout?.cancel();
      muteTimeout?.cancel();
      [...voices.values(), ...stoppingVoices].forEach((voice) => voice.release());
      voices.clear();
      stoppingVoices.clear();
      return context.close();
    },
  };
}
