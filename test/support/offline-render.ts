import { readFileSync } from 'node:fs';

import { createAudioEngine, SAMPLE_RATE } from '../../src/services/audio/audio-engine';

/** node-web-audio-api names the end callback "onended"; the phone library names it "onEnded". */
function forwardEndCallback(context, factoryName) {
  const createSource = context[factoryName].bind(context);
  context[factoryName] = () => {
    const source = createSource();
    source.onended = () => source.onEnded?.();
    return source;
  };
}

/** The real engine on a real Web Audio renderer, which runs as fast as it can. */
export function createOfflineEngine(durationSec) {
  const context = new OfflineAudioContext(2, Math.round(durationSec * SAMPLE_RATE), SAMPLE_RATE);
  forwardEndCallback(context, 'createBufferSource');
  forwardEndCallback(context, 'createConstantSource');
  const engine = createAudioEngine(context);
  engine.unmute();

  return {
    engine,

    /** A buffer whose samples all equal `level`, so that the output traces the gain. */
    createConstantBuffer(level) {
      const buffer = context.createBuffer(2, SAMPLE_RATE, SAMPLE_RATE);
      for (const channel of [0, 1]) buffer.getChannelData(channel).fill(level);
      return buffer;
    },

    decodeShippedSound({ audioUrl }) {
      const bytes = readFileSync(`server${audioUrl.split('?')[0]}`);
      return context.decodeAudioData(new Uint8Array(bytes).buffer);
    },

    /** Runs each `[timeSec, action]` when the audio clock reaches it. Returns the left channel. */
    async render(timedActions = []) {
      for (const [timeSec, action] of timedActions) {
        context.suspend(timeSec).then(() => {
          action();
          context.resume();
        });
      }
      // The renderer registers suspensions on another thread.
      await new Promise((resolve) => setTimeout(resolve, timedActions.length > 0 ? 500 : 0));
      return (await context.startRendering()).getChannelData(0);
    },
  };
}

/** Returns the largest magnitude of `measure(sample, index)` from `startSec` on. */
export function findMaximum(samples, measure, startSec = 0) {
  // Global lookups are slow in Jest's sandbox, and this loop runs millions of times.
  const { abs, max } = Math;
  let maximum = 0;
  for (let index = Math.round(startSec * SAMPLE_RATE); index < samples.length; index += 1) {
    maximum = max(maximum, abs(measure(samples[index], index)));
  }
  return maximum;
}
