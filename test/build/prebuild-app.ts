import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { OFFLINE_EXPO_ENV } from '@dev/expo-cli';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'expo');
const GENERATED_DIRECTORIES = ['.expo', 'android', 'ios'];

export function runExpoTool(projectDirectory: string, tool: string, args: string[]): string {
  return execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', tool), args, {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_EXPO_ENV, CI: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Copies the app into `outputDirectory`, runs `expo prebuild` there and returns the copy's path. */
export function prebuildApp(outputDirectory: string): string {
  const projectDirectory = path.join(outputDirectory, 'expo');
  cpSync(APP_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (source) => !GENERATED_DIRECTORIES.includes(path.relative(APP_DIRECTORY, source)),
  });
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runExpoTool(projectDirectory, 'expo', ['prebuild', '--no-install']);
  return projectDirectory;
}
