import { type ChildProcess, spawn } from 'node:child_process';

import { EXPO_CLI_PATH, OFFLINE_EXPO_ENV } from './expo-cli';

interface MetroOptions {
  port: number;
  apiPort: number;
  /** Lets a physical phone on the same network connect. */
  isExposedToLan: boolean;
}

export function startMetro({ port, apiPort, isExposedToLan }: MetroOptions): ChildProcess {
  const hostFlag = isExposedToLan ? '--lan' : '--localhost';
  const args = [EXPO_CLI_PATH, 'start', '--dev-client', hostFlag, '--port', String(port)];
  return spawn(process.execPath, args, {
    cwd: __dirname,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      NODE_ENV: 'development',
      ...OFFLINE_EXPO_ENV,
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
  });
}
