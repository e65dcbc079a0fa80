import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { ARTWORK_DIRECTORY } from './paths.mts';

/** A square in scene coordinates. */
export interface Crop {
  centerX: number;
  centerY: number;
  size: number;
}

export interface Scene {
  id: string;
  sampleCount: number;
  videoSampleCount: number;
  staticLayerCount: number;
  loopSeconds: number;
  crop: Crop;
}

const SCENE_DIRECTORY = join(ARTWORK_DIRECTORY, 'scenes');

export function listSceneIds(): string[] {
  return readdirSync(SCENE_DIRECTORY).map((fileName) => basename(fileName, '.glsl'));
}

/** Returns the numbers of the comment line `// name: 1 2 3`, or an empty array if it is absent. */
function parseDirective(source: string, name: string): number[] {
  const text = new RegExp(`^// ${name}: (.+)$`, 'm').exec(source)?.[1];
  const values = text?.trim().split(/\s+/).map(Number) ?? [];
  if (values.some(Number.isNaN)) {
    throw new Error(`Directive "${name}" must be numbers separated by spaces, got "${text}"`);
  }
  return values;
}

export function loadScene(id: string): Scene {
  const source = readFileSync(join(SCENE_DIRECTORY, `${id}.glsl`), 'utf8');
  const [sampleCount = 4] = parseDirective(source, 'samples');
  const [videoSampleCount = 1] = parseDirective(source, 'video-samples');
  const [staticLayerCount = 0] = parseDirective(source, 'static-layers');
  const [loopSeconds = 8] = parseDirective(source, 'loop-seconds');
  const [centerX = 0, centerY = 0.093, size = 1] = parseDirective(source, 'crop');
  if (Math.abs(centerX) + size / 2 > 0.5 || Math.abs(centerY) + size / 2 > 8 / 9) {
    throw new Error(`Crop "${centerX} ${centerY} ${size}" of scene "${id}" exceeds the frame`);
  }
  const crop = { centerX, centerY, size };
  return { id, sampleCount, videoSampleCount, staticLayerCount, loopSeconds, crop };
}
