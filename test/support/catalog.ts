import { bundledCatalog } from '../../src/services/media-cache/bundled-catalog';

export function getBundledSound(soundId) {
  return bundledCatalog.sounds.find((sound) => sound.id === soundId);
}

/** Returns the shipped catalog with `soundId` withdrawn. */
export function createCatalogWithout(soundId) {
  return { ...bundledCatalog, sounds: bundledCatalog.sounds.filter(({ id }) => id !== soundId) };
}
