import { getImagePath, getThumbnailPath, OUTPUT_DIRECTORY, prepareFilePath } from './paths.mts';
import { runProgram } from './program.mts';

const BACKGROUND_COLOR = '#050505';
const COLUMN_COUNT = 8;

/** Returns the ImageMagick arguments of one tile: the image, the card and a 48 px thumbnail. */
function getTileArguments(sceneId: string): string[] {
  const addImage = (path: string, size: string, offset: string): string[] => [
    ...['(', path, '-resize', size, ')'],
    ...['-geometry', offset, '-composite'],
  ];
  return [
    ...['(', '-size', '240x630', `xc:${BACKGROUND_COLOR}`],
    ...addImage(getImagePath(sceneId), '240x', '+0+0'),
    ...addImage(getThumbnailPath(sceneId), '170x', '+0+432'),
    ...addImage(getThumbnailPath(sceneId), '48x', '+180+432'),
    ...['-fill', 'white', '-pointsize', '16', '-annotate', '+0+622', sceneId],
    ...['-bordercolor', BACKGROUND_COLOR, '-border', '6', ')'],
  ];
}

/** Writes a contact sheet of the catalog images of sceneIds and returns its path. */
export function createContactSheet(sceneIds: string[]): string {
  const rows: string[][] = [];
  for (let startIndex = 0; startIndex < sceneIds.length; startIndex += COLUMN_COUNT) {
    const tiles = sceneIds.slice(startIndex, startIndex + COLUMN_COUNT).flatMap(getTileArguments);
    rows.push(['(', ...tiles, '+append', ')']);
  }
  const outputPath = prepareFilePath(OUTPUT_DIRECTORY, 'contact-sheet.png');
  runProgram('convert', [
    ['-background', BACKGROUND_COLOR],
    ...rows,
    ['-append', '+repage', outputPath],
  ]);
  return outputPath;
}
