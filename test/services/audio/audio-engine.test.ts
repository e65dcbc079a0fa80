import { convertVolumeToGain } from '../../../src/core/volume';
import { SAMPLE_RATE } from '../../../src/services/audio/audio-engine';
import { bundledCatalog } from '../../../src/services/media-cache/bundled-catalog';
import { getBundledSound } from '../../support/catalog';
import { createOfflineEngine, findMaximum } from '../../support/offline-render';

/** Well under the smallest step of 16-bit audio. */
const TOLERANCE = 1e-5;
/** This renderer's own playhead drifts by 2e-5; one extra or missing frame would give 0.1. */
const LOOP_TOLERANCE = 1e-4;
/** A jump of a level of 0.5 in one sample is 1,000 times this. */
const MAX_SAMPLE_STEP = 5e-4;
/** All start-up ramps have ended by this time. */
const SETTLED_SEC = 1;

function findLargestStep(samples) {
  return findMaximum(samples, (sample, index) => sample - (samples[index - 1] ?? 0));
}

describe('sleep fade', () => {
  async function renderOneMinuteTimer() {
    const { engine, createConstantBuffer, render } = createOfflineEngine(61);
    engine.startLoop('first', createConstantBuffer(0.5), convertVolumeToGain(80));
    engine.startLoop('second', createConstantBuffer(0.25), convertVolumeToGain(20));
    engine.setSleepFade({ remainingSec: 60, fadeSec: 30, onEnd() {} });
    return render();
  }

  test('acceptance check 3: every sample follows level x remaining / 30', async () => {
    const fullLevel = 0.5 * 0.8 ** 2 + 0.25 * 0.2 ** 2;
    const { min, max } = Math;

    const samples = await renderOneMinuteTimer();

    const getError = (sample, index) =>
      sample - fullLevel * min(1, max(0, 60 - index / SAMPLE_RATE) / 30);
    expect(findMaximum(samples, getError, SETTLED_SEC)).toBeLessThan(TOLERANCE);
  });

  test('acceptance check 3: the output is silent from 60 s', async () => {
    const samples = await renderOneMinuteTimer();

    expect(findMaximum(samples, (sample) => sample, 60)).toBe(0);
  });

  test('a new timer during the fade restores the level without a step', async () => {
    const { engine, createConstantBuffer, render } = createOfflineEngine(24);
    engine.startLoop('first', createConstantBuffer(0.5), 1);
    engine.setSleepFade({ remainingSec: 30, fadeSec: 30, onEnd() {} });

    const samples = await render([
      [20, () => engine.setSleepFade({ remainingSec: 900, fadeSec: 30, onEnd() {} })],
    ]);

    expect(findLargestStep(samples)).toBeLessThan(MAX_SAMPLE_STEP);
    expect(samples.at(-1)).toBeCloseTo(0.5, 4);
  });
});

describe('ramps', () => {
  test.each([
    [
      'a start',
      0.75,
      ({ engine, createConstantBuffer }) =>
        engine.startLoop('second', createConstantBuffer(0.25), 1),
    ],
    ['a removal', 0, ({ engine }) => engine.stopLoop('first')],
    ['a volume change', 0.05, ({ engine }) => engine.setLoopGain('first', 0.1)],
    ['a pause', 0, ({ engine }) => engine.mute(() => {})],
  ])('%s has no step', async (_description, expectedLevel, change) => {
    const offline = createOfflineEngine(2);
    offline.engine.startLoop('first', offline.createConstantBuffer(0.5), 1);

    const samples = await offline.render([[1, () => change(offline)]]);

    expect(findLargestStep(samples)).toBeLessThan(MAX_SAMPLE_STEP);
    expect(samples.at(-1)).toBeCloseTo(expectedLevel, 4);
  });

  test('a slider drag, whose ramps overlap, has no step', async () => {
    const { engine, createConstantBuffer, render } = createOfflineEngine(2);
    engine.startLoop('first', createConstantBuffer(0.5), 1);

    const samples = await render(
      [0, 1, 0.2, 0.9, 0.1].map((gain, index) => [
        1 + index * 0.016,
        () => engine.setLoopGain('first', gain),
      ]),
    );

    expect(findLargestStep(samples)).toBeLessThan(MAX_SAMPLE_STEP);
  });
});

describe('loops', () => {
  test('three loops of a shipped file equal the file, repeated with no padding', async () => {
    const rain = getBundledSound('rain');
    const { engine, decodeShippedSound, render } = createOfflineEngine(rain.durationSec * 3);
    const buffer = await decodeShippedSound(rain);
    const loop = buffer.getChannelData(0).slice();
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    engine.startLoop('rain', buffer, 1);

    const samples = await render();

    const getError = (sample, index) => sample - loop[(index + loop.length / 2) % loop.length];
    expect(loop).toHaveLength(rain.durationSec * SAMPLE_RATE);
    expect(findMaximum(samples, getError, SETTLED_SEC)).toBeLessThan(LOOP_TOLERANCE);
  });

  test('the start offset follows the random number', async () => {
    async function renderRain(randomValue) {
      const { engine, decodeShippedSound, render } = createOfflineEngine(1);
      const buffer = await decodeShippedSound(getBundledSound('rain'));
      jest.spyOn(Math, 'random').mockReturnValue(randomValue);
      engine.startLoop('rain', buffer, 1);
      return (await render()).slice(-100);
    }

    expect(await renderRain(0.1)).not.toEqual(await renderRain(0.7));
  });

  test('no two shipped loops have the same length', () => {
    const durations = bundledCatalog.sounds.map((sound) => sound.durationSec);

    expect(new Set(durations).size).toBe(durations.length);
  });

  test('three coinciding full-scale peaks stay within full scale', async () => {
    const { engine, createConstantBuffer, render } = createOfflineEngine(1);
    for (const soundId of ['a', 'b', 'c']) engine.startLoop(soundId, createConstantBuffer(1), 1);

    const samples = await render();

    expect(findMaximum(samples, (sample) => sample)).toBeLessThanOrEqual(1);
  });
});
