import { drizzle } from 'drizzle-orm/node-postgres';

import { readDatabaseUrl } from '../config';
import { connectClient } from '../db/connect-client';
import { runCommand } from '../run-command';
import { changeEpochs, grantPlan } from './operations';
import { parseCommand, USAGE } from './parse-command';

runCommand(async () => {
  const command = parseCommand(process.argv.slice(2), new Date());
  if (command.name === 'help') {
    console.log(USAGE);
    return;
  }
  const client = await connectClient(readDatabaseUrl(process.env));
  const database = drizzle(client);
  if (command.name === 'grant-plan') {
    console.log(await grantPlan(database, command.emailOrId, command.subscription));
  } else {
    console.log(await changeEpochs(database));
  }
  await client.end();
});
