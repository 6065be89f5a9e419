import { createLlm } from './ai/llm';
import { createAppleVerifier } from './auth/apple-verifier';
import { rejectingPurchaseVerifier } from './billing/purchase-verifier';
import { buildServer } from './build-server';
import { readConfig } from './config';
import { closeDatabase, openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate-database';
import { createSmtpMailer } from './mail/mailer';
import { runCommand } from './run-command';

/** The listeners stay: npm forwards a signal that the terminal has already sent to the server. */
function waitForShutdownSignal(): Promise<unknown> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

runCommand(async () => {
  const config = readConfig(process.env);
  await migrateDatabase(config.databaseUrl);
  const database = openDatabase(config.databaseUrl);
  const server = await buildServer({
    database,
    mailer: createSmtpMailer({ url: config.smtpUrl, from: config.mailFrom }),
    llm: createLlm(config.llm),
    appleVerifier: config.apple && createAppleVerifier(config.apple),
    purchaseVerifier: rejectingPurchaseVerifier,
    authCodeSecret: config.authCodeSecret,
    isBehindProxy: config.isBehindProxy,
    rateLimits: { requestsPerIpPerMinute: config.requestsPerIpPerMinute },
    log: { level: config.logLevel },
  });
  const url = await server.listen({ host: config.host, port: config.port });
  console.log(`Miska server listening at ${url}`);

  await waitForShutdownSignal();
  await server.close();
  await closeDatabase(database);
});
