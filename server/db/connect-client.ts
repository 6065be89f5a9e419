import { Client } from 'pg';

import { CONNECTION_TIMEOUT_MS, ignoreErrorEvent } from './database';

/** Opens one connection with no statement timeout. A failure's message holds no password. */
export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  client.on('error', ignoreErrorEvent);
  try {
    await client.connect();
  } catch (cause) {
    // A host with several addresses fails with an AggregateError, whose message is empty.
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        'Check that it is running and that DATABASE_URL is correct.',
      { cause },
    );
  }
  return client;
}
