import { fileURLToPath } from 'node:url';

import { format, resolveConfig } from 'prettier';

import { createApiPage } from './api-page';
import { createOpenApiDocument } from './openapi-document';

interface GeneratedFile {
  path: string;
  content: string;
}

async function formatFile(fileName: string, source: string): Promise<GeneratedFile> {
  const path = fileURLToPath(new URL(`../../docs/${fileName}`, import.meta.url).href);
  const options = await resolveConfig(path);
  return { path, content: await format(source, { ...options, filepath: path }) };
}

export async function generateApiDocs(): Promise<GeneratedFile[]> {
  return Promise.all([
    formatFile('api.md', createApiPage()),
    formatFile('openapi.json', JSON.stringify(await createOpenApiDocument())),
  ]);
}
