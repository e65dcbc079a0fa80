import { mkdirSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

export const ARTWORK_DIRECTORY = resolve(import.meta.dirname, '..');
const ROOT_DIRECTORY = resolve(ARTWORK_DIRECTORY, '../..');
export const BRAND_DIRECTORY = join(ROOT_DIRECTORY, 'assets/brand');
export const MEDIA_DIRECTORY = join(ROOT_DIRECTORY, 'server/media');
export const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'output/artwork');

export function getImagePath(sceneId: string): string {
  return join(MEDIA_DIRECTORY, 'images', `${sceneId}.webp`);
}

export function getThumbnailPath(sceneId: string): string {
  return join(MEDIA_DIRECTORY, 'thumbnails', `${sceneId}.webp`);
}

/** Joins the segments into a file path and creates its parent directory. */
export function prepareFilePath(...segments: string[]): string {
  const filePath = join(...segments);
  mkdirSync(dirname(filePath), { recursive: true });
  return filePath;
}
