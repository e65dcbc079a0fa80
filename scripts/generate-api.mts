import { writeFile } from 'node:fs/promises';

import generateTypes, { astToString } from 'openapi-typescript';

import { readServerOutput, writeGeneratedModule } from './generated-files.mts';

const openApiJson = readServerOutput(['lowtide.openapi']);
await writeFile('server/openapi.json', openApiJson);
await writeGeneratedModule(
  'src/services/api/generated-types.ts',
  'generate:api',
  astToString(await generateTypes(openApiJson, { defaultNonNullable: false })),
);
