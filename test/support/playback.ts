import { MIX_SOURCE } from '../../src/core/playback';
import { launchApplication } from './launch-application';
import { flushPromises } from './wait-until';

/** Launches the application and plays a mix of `volumes`, such as `{ rain: 80, fire: 20 }`. */
export async function launchPlayingMix(volumes, options) {
  const application = await launchApplication(options);
  const { stores, services } = application;
  const items = Object.entries(volumes).map(([soundId, volume]) => ({ soundId, volume }));
  stores.mix.replace({ items, name: 'Night', savedMixId: null });
  stores.playback.play(MIX_SOURCE);
  await flushPromises();
  return { ...application, ...stores, audioContext: services.audioContexts.at(-1) };
}

/** Fakes the clock and the JavaScript timers, and leaves promises and sockets working. */
export function installFakeClock() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

/** Moves the clock time and the audio clock together, and runs no JavaScript timer. */
export async function advanceClocks(audioContext, durationSec) {
  jest.setSystemTime(Date.now() + durationSec * 1000);
  audioContext.advance(durationSec);
  await flushPromises();
  // Lets a ramp that the events started reach its end.
  audioContext.advance(0.5);
  await flushPromises();
}
