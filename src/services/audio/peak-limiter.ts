import type { AudioNode, BaseAudioContext } from 'react-native-audio-api';

/** Three full-scale loops can sum to at most this. */
const INPUT_RANGE = 3;
const KNEE = 0.8;
const CURVE_POINT_COUNT = 1201;

function limitSample(sample: number): number {
  const excess = Math.abs(sample) - KNEE;
  if (excess <= 0) return sample;
  return Math.sign(sample) * (KNEE + (1 - KNEE) * Math.tanh(excess / (1 - KNEE)));
}

const curve = Float32Array.from({ length: CURVE_POINT_COUNT }, (_, index) =>
  limitSample(((2 * index) / (CURVE_POINT_COUNT - 1) - 1) * INPUT_RANGE),
);

/**
 * Returns the input of a limiter that feeds `destination`. Samples below KNEE pass unchanged;
 * the rare coinciding peaks above it are rounded off below full scale.
 */
export function createPeakLimiter(context: BaseAudioContext, destination: AudioNode): AudioNode {
  const input = context.createGain();
  input.gain.value = 1 / INPUT_RANGE;
  const shaper = context.createWaveShaper();
  shaper.curve = curve;
  input.connect(shaper);
  shaper.connect(destination);
  return input;
}
