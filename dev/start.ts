import { once } from 'node:events';

import { seedDemoFamily } from './demo/seed-demo-family';
import { getDevDatabaseUrl } from './server/local-database';
import { startDevServer } from './server/start-dev-server';
import { FAMILY_LOGIN_EMAIL, NEW_LOGIN_EMAIL, TEST_LOGIN_CODE } from './server/test-logins';
import { startMetro } from './start-metro';

const LOOPBACK_HOST = '127.0.0.1';

const databaseUrl = getDevDatabaseUrl();
const host = process.env.HOST || LOOPBACK_HOST;
const apiPort = Number(process.env.PORT || 3000);
const metroPort = Number(process.env.METRO_PORT || 8081);

function printInstructions(serverUrl: string): void {
  console.log(`
Miska is running. Press Ctrl-C to stop it.

  Server             ${serverUrl}
  Browser preview    http://localhost:${metroPort}
  Development build  Install it once with "npm run ios" or "npm run android", then open
                     http://localhost:${metroPort} in it.
  Physical phone or  Restart with "HOST=0.0.0.0 npm run dev", and open
  Android emulator   http://<this computer's address>:${metroPort} in the development build.

  Test logins        ${NEW_LOGIN_EMAIL} (empty), ${FAMILY_LOGIN_EMAIL} (demo family), code ${TEST_LOGIN_CODE}
                     The code of any other address is printed here.
`);
}

async function runDevEnvironment(): Promise<void> {
  const server = await startDevServer({ databaseUrl, host, port: apiPort });
  try {
    await seedDemoFamily(server.url);
    const metro = startMetro({
      port: metroPort,
      apiPort,
      isExposedToLan: host !== LOOPBACK_HOST,
    });
    process.on('SIGINT', () => metro.kill());
    process.on('SIGTERM', () => metro.kill());
    printInstructions(server.url);
    await once(metro, 'exit');
    process.exitCode = metro.exitCode ?? 0;
  } finally {
    await server.close();
  }
}

runDevEnvironment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
