import { writeFile } from 'node:fs/promises';

import { runCommand } from '../run-command';
import { generateApiDocs } from './generate-api-docs';

runCommand(async () => {
  for (const { path, content } of await generateApiDocs()) {
    await writeFile(path, content);
    console.log(`Wrote ${path}`);
  }
});
