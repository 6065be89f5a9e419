import { startLoopbackHttpServer } from '@test/server/loopback-http-server';
import { runScript } from '@test/server/script-process';
import { expect, it, onTestFinished } from 'vitest';

import { startDevCommand } from './dev-command';

it('says in one line that PostgreSQL does not answer', async () => {
  const closedServer = await startLoopbackHttpServer(() => {});
  await closedServer.close();
  const DATABASE_URL = `postgres://miska@${new URL(closedServer.url).host}/miska_dev`;

  const { exitCode, stderr } = await runScript(['dev/start.ts'], { DATABASE_URL });

  expect(exitCode).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining('PostgreSQL')]);
});

it('stops the server and Metro on SIGINT', async () => {
  const { serverUrl, metroUrl, stop } = await startDevCommand();

  await stop();

  await expect(fetch(serverUrl)).rejects.toThrow('fetch failed');
  await expect(fetch(metroUrl)).rejects.toThrow('fetch failed');
});

it('serves the dev entry to a development build', { timeout: 900_000 }, async () => {
  const { metroUrl, stop } = await startDevCommand();
  onTestFinished(stop);

  const response = await fetch(`${metroUrl}/dev/index.bundle?platform=ios&dev=true`);

  expect(response.status).toBe(200);
  expect(await response.text()).toContain('function createPhoneServices');
});
