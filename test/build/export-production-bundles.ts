import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { EXPO_CLI_PATH, OFFLINE_EXPO_ENV } from '@dev/expo-cli';

type Platform = 'ios' | 'android';

interface ProductionBundle {
  bytecode: Buffer;
  /** The bundled modules, relative to the repository and with a leading slash. */
  sourcePaths: string[];
}

interface ExportOptions<Result> {
  flags: string[];
  signal?: AbortSignal;
  /** Runs before the export's directory is deleted. */
  readResult: (bundlePath: string) => Promise<Result>;
}

async function runExpoExport<Result>({
  flags,
  signal,
  readResult,
}: ExportOptions<Result>): Promise<Record<Platform, Result>> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'miska-export-'));
  const args = [EXPO_CLI_PATH, 'export', ...flags, '--output-dir', outputDirectory];
  try {
    await promisify(execFile)(process.execPath, args, {
      cwd: path.join(__dirname, '../../expo'),
      env: {
        ...process.env,
        ...OFFLINE_EXPO_ENV,
        NODE_ENV: 'production',
        EXPO_PUBLIC_API_URL: 'https://api.miska.test',
      },
      signal,
    });
    const metadataJson = await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8');
    const { ios, android } = JSON.parse(metadataJson).fileMetadata;
    return {
      ios: await readResult(path.join(outputDirectory, ios.bundle)),
      android: await readResult(path.join(outputDirectory, android.bundle)),
    };
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

async function readBundle(bundlePath: string): Promise<ProductionBundle> {
  const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  return { bytecode: await readFile(bundlePath), sourcePaths: sourceMap.sources };
}

export function exportProductionBundles(): Promise<Record<Platform, ProductionBundle>> {
  return runExpoExport({ flags: ['--source-maps'], readResult: readBundle });
}

/** Runs `expo export` with `flags` and returns the sizes in bytes. */
export function measureBytecodeSizes(
  flags: string[],
  signal: AbortSignal,
): Promise<Record<Platform, number>> {
  return runExpoExport({
    flags,
    signal,
    readResult: async (bundlePath) => (await stat(bundlePath)).size,
  });
}
