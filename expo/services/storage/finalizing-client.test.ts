import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';

import { createFinalizingClient } from './finalizing-client';

function createDatabase(executeSync) {
  const statement = { executeSync, finalizeSync: jest.fn() };
  const database = drizzle(createFinalizingClient({ prepareSync: () => statement }));
  return { database, statement };
}

describe('createFinalizingClient', () => {
  it('returns the rows of a query and finalizes its statement', () => {
    const { database, statement } = createDatabase(() => ({ getAllSync: () => [{ ml: 250 }] }));

    expect(database.get(sql`select 250 as ml`)).toEqual({ ml: 250 });
    expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
  });

  it('finalizes a statement that fails', () => {
    const { database, statement } = createDatabase(() => {
      throw new Error('database or disk is full');
    });

    expect(() => database.run(sql`delete from meals`)).toThrow();
    expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
  });
});
