import { getFrameHeight, renderFrames } from './frames.mts';
import { getImagePath, getThumbnailPath, OUTPUT_DIRECTORY, prepareFilePath } from './paths.mts';
import { runProgram } from './program.mts';
import type { Crop, Scene } from './scene.mts';

const IMAGE_WIDTH = 1080;
// Below 95, WebP removes the grain and the dark gradients show bands.
const IMAGE_QUALITY = '95';
const THUMBNAIL_SIZE = 480;
const THUMBNAIL_QUALITY = '92';

export interface StillOptions {
  width: number;
  sampleCount: number;
  phase: number;
}

async function renderPng(scene: Scene, directory: string, options: StillOptions): Promise<string> {
  const { width, sampleCount, phase } = options;
  const outputPath = prepareFilePath(OUTPUT_DIRECTORY, directory, `${scene.id}.png`);
  const frames = [{ phase, outputPath }];
  await renderFrames(scene, { width, sampleCount, staticSampleCount: sampleCount, frames });
  return outputPath;
}

/** Converts crop to an ImageMagick geometry in the pixels of a full-size image. */
function formatCropGeometry({ centerX, centerY, size }: Crop): string {
  const side = Math.round(size * IMAGE_WIDTH);
  const left = Math.round((IMAGE_WIDTH - side) / 2 + centerX * IMAGE_WIDTH);
  const top = Math.round((getFrameHeight(IMAGE_WIDTH) - side) / 2 - centerY * IMAGE_WIDTH);
  return `${side}x${side}+${left}+${top}`;
}

function encodeWebp(inputPath: string, outputPath: string, operations: string[][]): void {
  runProgram('convert', [
    [inputPath],
    ...operations,
    ['-define', 'webp:method=6'],
    [prepareFilePath(outputPath)],
  ]);
}

export function renderPreview(scene: Scene, options: StillOptions): Promise<string> {
  return renderPng(scene, 'previews', options);
}

/** Writes the catalog image and thumbnail of scene, and returns the path of the image. */
export async function renderStill(scene: Scene): Promise<string> {
  const options = { width: IMAGE_WIDTH, sampleCount: scene.sampleCount, phase: 0 };
  const pngPath = await renderPng(scene, 'stills', options);
  encodeWebp(pngPath, getImagePath(scene.id), [['-quality', IMAGE_QUALITY]]);
  encodeWebp(pngPath, getThumbnailPath(scene.id), [
    ['-crop', formatCropGeometry(scene.crop), '+repage'],
    ['-resize', `${THUMBNAIL_SIZE}x${THUMBNAIL_SIZE}`],
    ['-quality', THUMBNAIL_QUALITY],
  ]);
  return getImagePath(scene.id);
}
