import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ARTWORK_DIRECTORY } from './paths.mts';

export interface Shader {
  source: string;
  /** Paths indexed by the GLSL source string number, which compiler messages refer to. */
  filePaths: string[];
}

/**
 * Concatenates lib/common.glsl and the files at entryPaths into a fragment shader.
 * `#include "name"` expands to lib/name.glsl on its first occurrence only.
 */
export function assembleShader(...entryPaths: string[]): Shader {
  const filePaths: string[] = [];

  function expandFile(filePath: string): string {
    if (filePaths.includes(filePath)) return '';
    const fileIndex = filePaths.push(filePath) - 1;
    const lines = readFileSync(join(ARTWORK_DIRECTORY, filePath), 'utf8').split(/\r?\n/);
    const expandedLines = lines.map((line, lineIndex) => {
      const libraryName = /^#include "([\w-]+)"$/.exec(line)?.[1];
      if (libraryName === undefined) return line;
      return `${expandFile(`lib/${libraryName}.glsl`)}\n#line ${lineIndex + 2} ${fileIndex}`;
    });
    return [`#line 1 ${fileIndex}`, ...expandedLines].join('\n');
  }

  const sources = ['lib/common.glsl', ...entryPaths].map(expandFile);
  return { source: ['#version 300 es', ...sources].join('\n'), filePaths };
}
