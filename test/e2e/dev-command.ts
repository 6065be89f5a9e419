import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startLoopbackHttpServer } from '@test/server/loopback-http-server';
import { createTestDatabase } from '@test/server/test-database';
import { vi } from 'vitest';

const START_TIMEOUT_MS = 180_000;

export interface DevCommand {
  serverUrl: string;
  metroUrl: string;
  getOutput(): string;
  /** Sends SIGINT, waits for the exit and drops the database. */
  stop(): Promise<void>;
}

async function findUnusedUrl(): Promise<string> {
  const server = await startLoopbackHttpServer(() => {});
  await server.close();
  return server.url;
}

/** Runs what `npm run dev` runs, on unused ports and a new database, with the fake LLM. */
export async function startDevCommand(): Promise<DevCommand> {
  const database = await createTestDatabase();
  const [serverUrl, metroUrl] = await Promise.all([findUnusedUrl(), findUnusedUrl()]);
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      HOST: '',
      PORT: new URL(serverUrl).port,
      METRO_PORT: new URL(metroUrl).port,
      LLM_BASE_URL: '',
    },
  });
  const exit = once(child, 'exit');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  async function stop(): Promise<void> {
    child.kill('SIGINT');
    await exit;
    await database.drop();
  }

  try {
    await vi.waitFor(() => fetch(`${metroUrl}/status`), {
      timeout: START_TIMEOUT_MS,
      interval: 500,
    });
  } catch (cause) {
    await stop();
    throw new Error(`The dev command did not start. Its output:\n${output}`, { cause });
  }
  return { serverUrl, metroUrl, getOutput: () => output, stop };
}
