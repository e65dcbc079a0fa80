import { join } from 'node:path';

import { renderFrames } from './frames.mts';
import { MEDIA_DIRECTORY, OUTPUT_DIRECTORY, prepareFilePath } from './paths.mts';
import { runProgram } from './program.mts';
import type { Scene } from './scene.mts';

const VIDEO_WIDTH = 720;
const FRAME_RATE = 30;
const TARGET_FILE_BYTES = 2_600_000;
const SEAM_QUANTIZER = 12;

function encodeVideo(frameDirectory: string, frameCount: number, outputPath: string): void {
  const bitRate = Math.round((TARGET_FILE_BYTES * 8 * FRAME_RATE) / frameCount);
  // The frames on both sides of the seam are nearly lossless, so their compression errors agree.
  const seamZones = [0, frameCount - 1].map((index) => `${index},${index},q=${SEAM_QUANTIZER}`);
  for (const pass of [1, 2]) {
    runProgram('ffmpeg', [
      ['-loglevel', 'error', '-y'],
      ['-framerate', FRAME_RATE, '-i', join(frameDirectory, '%d.png')],
      ['-frames:v', frameCount],
      ['-vf', 'scale=out_color_matrix=bt709:flags=accurate_rnd,format=yuv420p'],
      ['-c:v', 'libx264', '-preset', 'slow', '-level', '4.0', '-b:v', bitRate],
      ['-x264-params', `aq-mode=3:keyint=infinite:scenecut=0:zones=${seamZones.join('/')}`],
      ['-pass', pass, '-passlogfile', join(frameDirectory, 'x264')],
      // The transfer function is sRGB, like that of the still that the video replaces.
      ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
      pass === 1 ? ['-f', 'null', '-'] : ['-movflags', '+faststart', outputPath],
    ]);
  }
}

/** Writes the loop of scene and returns its path. Phase 1 is omitted because it equals phase 0. */
export async function renderVideo(scene: Scene): Promise<string> {
  const frameDirectory = join(OUTPUT_DIRECTORY, 'frames', scene.id);
  const frameCount = scene.loopSeconds * FRAME_RATE;
  await renderFrames(scene, {
    width: VIDEO_WIDTH,
    sampleCount: scene.videoSampleCount,
    staticSampleCount: scene.sampleCount,
    frames: Array.from({ length: frameCount }, (_, frameIndex) => ({
      phase: frameIndex / frameCount,
      outputPath: prepareFilePath(frameDirectory, `${frameIndex}.png`),
    })),
  });
  const outputPath = prepareFilePath(MEDIA_DIRECTORY, 'video', `${scene.id}.mp4`);
  encodeVideo(frameDirectory, frameCount, outputPath);
  return outputPath;
}
