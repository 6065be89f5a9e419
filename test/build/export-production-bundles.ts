import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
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

async function readBundle(outputDirectory: string, platform: Platform): Promise<ProductionBundle> {
  const metadata = JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  return { bytecode: await readFile(bundlePath), sourcePaths: sourceMap.sources };
}

export async function exportProductionBundles(): Promise<Record<Platform, ProductionBundle>> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'miska-export-'));
  const args = [EXPO_CLI_PATH, 'export', '--source-maps', '--output-dir', outputDirectory];
  try {
    await promisify(execFile)(process.execPath, args, {
      cwd: path.join(__dirname, '../../expo'),
      env: {
        ...process.env,
        ...OFFLINE_EXPO_ENV,
        NODE_ENV: 'production',
        EXPO_PUBLIC_API_URL: 'https://api.miska.test',
      },
    });
    return {
      ios: await readBundle(outputDirectory, 'ios'),
      android: await readBundle(outputDirectory, 'android'),
    };
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
