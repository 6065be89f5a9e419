import { writeFile } from 'node:fs/promises';

import { contractFile, paletteFile } from './generated-files';

async function writeGeneratedFiles(): Promise<void> {
  for (const file of [contractFile, paletteFile]) {
    await writeFile(file.path, await file.render());
  }
}

void writeGeneratedFiles();
