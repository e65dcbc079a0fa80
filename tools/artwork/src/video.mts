import { join } from 'node:path';

import { renderFrames } from './frames.mts';
import { MEDIA_DIRECTORY, OUTPUT_DIRECTORY, prepareFilePath } from './paths.mts';
import { runProgram } from './program.mts';
import type { Scene } from './scene.mts';

const VIDEO_WIDTH = 720;
const FRAME_RATE = 30;

function encodeVideo(frameDirectory: string, frameCount: number, outputPath: string): void {
  runProgram('ffmpeg', [
    ['-loglevel', 'error', '-y'],
    ['-framerate', FRAME_RATE, '-i', join(frameDirectory, '%d.png')],
    ['-frames:v', frameCount],
    ['-vf', 'scale=out_color_matrix=bt709:flags=accurate_rnd,format=yuv420p'],
    ['-c:v', 'libx264', '-preset', 'slow', '-crf', 18],
    ['-x264-params', 'aq-mode=3:keyint=infinite'],
    ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
    ['-movflags', '+faststart'],
    [outputPath],
  ]);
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
