/** Command-line entry point of the artwork renderer. docs/artwork.md describes the commands. */
import { relative } from 'node:path';
import { parseArgs } from 'node:util';

import { renderBrandAssets } from './src/brand.mts';
import { createContactSheet } from './src/contact-sheet.mts';
import { listSceneIds, loadScene, type Scene } from './src/scene.mts';
import { renderPreview, renderStill } from './src/still.mts';
import { renderVideo } from './src/video.mts';

const USAGE = `Usage: node tools/artwork/render.mts COMMAND
  preview [--width 432] [--samples 1] [--phase 0] ID...
  still ID...
  video ID...
  sheet [ID...]
  brand`;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', default: '432' },
    samples: { type: 'string', default: '1' },
    phase: { type: 'string', default: '0' },
  },
});
const [command, ...sceneIds] = positionals;

/** Runs renderScene for each scene ID in the arguments, and prints the output path and duration. */
async function renderScenes(renderScene: (scene: Scene) => Promise<string>): Promise<void> {
  if (sceneIds.length === 0) throw new Error(USAGE);
  for (const scene of sceneIds.map(loadScene)) {
    const startTime = performance.now();
    const outputPath = await renderScene(scene);
    const seconds = (performance.now() - startTime) / 1000;
    console.log(`${relative('.', outputPath)} (${seconds.toFixed(1)} s)`);
  }
}

async function runCommand(): Promise<void> {
  switch (command) {
    case 'preview':
      return renderScenes((scene) =>
        renderPreview(scene, {
          width: Number(options.width),
          sampleCount: Number(options.samples),
          phase: Number(options.phase),
        }),
      );
    case 'still':
      return renderScenes(renderStill);
    case 'video':
      return renderScenes(renderVideo);
    case 'sheet':
      return console.log(createContactSheet(sceneIds.length > 0 ? sceneIds : listSceneIds()));
    case 'brand':
      return renderBrandAssets();
    default:
      throw new Error(USAGE);
  }
}

try {
  await runCommand();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
