import { readFile } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import { contractFile, paletteFile } from './generated-files';

describe('the output of `npm run generate:swift`', () => {
  it('has the types of the current zod schemas', async () => {
    expect(await readFile(contractFile.path, 'utf8')).toBe(await contractFile.render());
  });

  it("has the app's current colours", async () => {
    expect(await readFile(paletteFile.path, 'utf8')).toBe(await paletteFile.render());
  });
});
