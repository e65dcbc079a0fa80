import type { AudioBufferSourceNode, AudioContext } from 'react-native-audio-api';

import gentleChimes from '../../../assets/alarms/gentle_chimes_60s.ogg';
import morningBirds from '../../../assets/alarms/morning_birds_60s.ogg';
import singingBowl from '../../../assets/alarms/singing_bowl_60s.ogg';
import softPiano from '../../../assets/alarms/soft_piano_60s.ogg';
import type { AlarmSoundId } from '../../core/alarm';
import type { Services } from '../services';
import { createGainEnvelope } from './gain-envelope';

const RAMP_SEC = 0.3;

const assetModules: Record<AlarmSoundId, number> = {
  morning_birds: morningBirds,
  soft_piano: softPiano,
  singing_bowl: singingBowl,
  gentle_chimes: gentleChimes,
};

export interface AlarmClip {
  soundId: AlarmSoundId;
  offsetSec: number;
  durationSec: number;
}

/** The caller owns the audio session, and awaits each call before the next. */
export interface AlarmSoundPlayer {
  /** Replaces the current clip. `onEnd` is called only if the clip plays to its end. */
  play(clip: AlarmClip, onEnd: () => void): Promise<void>;
  stop(): Promise<void>;
}

/** Plays on an audio context of its own, so that the mix and its sleep fade stay as they are. */
export function createAlarmSoundPlayer({
  createAudioContext,
  mediaFiles,
}: Pick<Services, 'createAudioContext' | 'mediaFiles'>): AlarmSoundPlayer {
  let context: AudioContext | null = null;
  // Garbage collection of the source would drop its callback.
  let source: AudioBufferSourceNode | null = null;

  async function stop(): Promise<void> {
    const closingContext = context;
    if (source) {
      source.onEnded = null;
      source.buffer = null;
    }
    source = null;
    context = null;
    await closingContext?.close();
  }

  async function play(
    { soundId, offsetSec, durationSec }: AlarmClip,
    onEnd: () => void,
  ): Promise<void> {
    await stop();
    context = createAudioContext();
    const buffer = await context.decodeAudioData(
      await mediaFiles.getBundledUri(assetModules[soundId]),
    );
    await context.resume();

    const envelope = createGainEnvelope(context, 0);
    envelope.node.connect(context.destination);
    const rampSec = Math.min(RAMP_SEC, durationSec / 3);
    envelope.rampThrough([
      { delaySec: rampSec, gain: 1 },
      { delaySec: durationSec - rampSec, gain: 1 },
      { delaySec: durationSec, gain: 0 },
    ]);

    source = context.createBufferSource();
    source.buffer = buffer;
    source.connect(envelope.node);
    source.onEnded = onEnd;
    source.start(0, offsetSec);
    source.stop(context.currentTime + durationSec);
  }

  return { play, stop };
}
