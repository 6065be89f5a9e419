import { readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { generateApiDocs } from './generate-api-docs';

test('the committed API documentation matches the schemas', async () => {
  for (const { path, content } of await generateApiDocs()) {
    expect(await readFile(path, 'utf8'), 'Run npm run generate:api-docs').toBe(content);
  }
});
