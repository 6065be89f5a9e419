import type { Plan } from '@miska/core/plans/plan';
import type { TestServer } from '@test/server/start-test-server';

/** Copies the account's records and revision. Returns the function that restores the copy. */
export async function createBackup(
  server: TestServer,
  accountId: string,
): Promise<() => Promise<void>> {
  const [backup] = await server.query(
    `SELECT sync_revision AS revision,
       (SELECT json_agg(records)::text FROM records WHERE account_id = $1) AS rows
     FROM accounts WHERE id = $1`,
    [accountId],
  );
  return async () => {
    await server.query('DELETE FROM records WHERE account_id = $1', [accountId]);
    await server.query(
      'INSERT INTO records SELECT * FROM json_populate_recordset(NULL::records, $1)',
      [backup?.rows],
    );
    await server.query('UPDATE accounts SET sync_revision = $2 WHERE id = $1', [
      accountId,
      backup?.revision,
    ]);
  };
}

export async function changeEpoch(server: TestServer, accountId: string): Promise<void> {
  await server.query('UPDATE accounts SET sync_epoch = gen_random_uuid() WHERE id = $1', [
    accountId,
  ]);
}

export async function setPlan(server: TestServer, accountId: string, plan: Plan): Promise<void> {
  await server.query('UPDATE accounts SET plan = $2 WHERE id = $1', [accountId, plan]);
}
