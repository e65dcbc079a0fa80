export const MAX_VOLUME = 100;
export const DEFAULT_VOLUME = 70;

export function clampVolume(volume: number): number {
  return Math.min(MAX_VOLUME, Math.max(0, Math.round(volume)));
}

/** The square law gives the quiet end of a slider as much travel as the loud end. */
export function convertVolumeToGain(volume: number): number {
  return (volume / MAX_VOLUME) ** 2;
}
