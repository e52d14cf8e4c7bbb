import { writeFile } from 'node:fs/promises';
import { createApp } from '../src/app.ts';
import { createDependencies } from '../src/dependencies.ts';
import { createOpenApiDocument } from '../src/http/openApi.ts';
import { createDevConfig } from './config.ts';

const document = createOpenApiDocument(createApp(createDependencies(createDevConfig())));
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
