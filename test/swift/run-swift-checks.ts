import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SOURCE_DIRECTORIES = ['expo/targets', 'expo/modules'];

function listSwiftFiles(directory: string): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.swift'))
    .map((filePath) => path.join(directory, filePath));
}

function runOrExit(command: string, args: string[]): void {
  const { error, status } = spawnSync(command, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
  if (error) {
    console.error(`These checks need Swift 6 or later on PATH (${error.message}).`);
  }
  if (status !== 0) {
    process.exit(1);
  }
}

runOrExit('swift', ['test']);

// The other files import Apple's frameworks. Parsing finds syntax errors, but no wrong name or type.
const swiftFiles = SOURCE_DIRECTORIES.flatMap(listSwiftFiles);
runOrExit('swiftc', ['-parse', ...swiftFiles]);
console.log(`Parsed ${swiftFiles.length} Swift files.`);
