import { type ChildProcess, spawn } from 'node:child_process';

interface MetroOptions {
  port: number;
  apiPort: number;
  /** Lets a physical phone on the same network connect. */
  isExposedToLan: boolean;
  stdio: 'inherit' | 'ignore';
}

export function startMetro({ port, apiPort, isExposedToLan, stdio }: MetroOptions): ChildProcess {
  const hostFlag = isExposedToLan ? '--lan' : '--localhost';
  const args = [
    require.resolve('expo/bin/cli'),
    'start',
    '--dev-client',
    hostFlag,
    '--port',
    String(port),
  ];
  return spawn(process.execPath, args, {
    cwd: __dirname,
    stdio: ['ignore', stdio, stdio],
    env: {
      ...process.env,
      NODE_ENV: 'development',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
  });
}
