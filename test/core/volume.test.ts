import { convertVolumeToGain } from '../../src/core/volume';

test('volume 0 is silent', () => {
  expect(convertVolumeToGain(0)).toBe(0);
});

test('volume 1 is below -55 dB', () => {
  expect(20 * Math.log10(convertVolumeToGain(1))).toBeLessThan(-55);
});

test('volume 100 leaves the level unchanged', () => {
  expect(convertVolumeToGain(100)).toBe(1);
});

test('gain strictly increases with volume', () => {
  for (let volume = 1; volume <= 100; volume += 1) {
    expect(convertVolumeToGain(volume)).toBeGreaterThan(convertVolumeToGain(volume - 1));
  }
});
