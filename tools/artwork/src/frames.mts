import { writeFileSync } from 'node:fs';

import { runWithPage } from './browser.mts';
import { createPipeline } from './pipeline.mts';
import type { Scene } from './scene.mts';
import { assembleShader } from './shader.mts';

export interface FrameOptions {
  width: number;
  sampleCount: number;
  staticSampleCount: number;
  frames: { phase: number; outputPath: string }[];
}

export function getFrameHeight(width: number): number {
  return Math.round((width * 16) / 9);
}

/** Renders each of the frames to a PNG file. */
export async function renderFrames(scene: Scene, options: FrameOptions): Promise<void> {
  const { frames, ...quality } = options;
  const scenePath = `scenes/${scene.id}.glsl`;
  await runWithPage(async (page) => {
    const pipeline = await page.evaluateHandle(createPipeline, {
      ...quality,
      height: getFrameHeight(quality.width),
      staticLayerCount: scene.staticLayerCount,
      staticLayerShader: assembleShader(scenePath, 'passes/static-layer.glsl'),
      sceneShader: assembleShader(scenePath, 'passes/scene.glsl'),
      bloomShader: assembleShader('passes/bloom.glsl'),
      gradeShader: assembleShader('passes/grade.glsl'),
    });
    for (const { phase, outputPath } of frames) {
      const dataUrl = await pipeline.evaluate((handle, value) => handle.renderFrame(value), phase);
      writeFileSync(outputPath, dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
    }
  });
}
