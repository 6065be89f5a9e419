import { createFakeDatabaseStorage } from '@test/fakes/database-storage.fake';
import { buildMeal, buildProfile, buildWaterEntry, TODAY } from '@test/fixtures/builders';
import { createPhoneDatabase, readPhoneMigrations } from '@test/fixtures/phone-database';

import { getDailySummary } from './daily-summaries';
import { runTransaction } from './database';
import { createMeal, findMeal } from './meals';
import { createProfile } from './profiles';
import { records } from './schema';
import { createWaterEntry } from './water-entries';

async function createPopulatedDatabase() {
  const client = await createFakeDatabaseStorage().openDatabase({
    name: 'test.db',
    directory: 'documents',
  });
  const database = await createPhoneDatabase({ client });
  const profileId = createProfile(database, buildProfile()).id;
  const meal = createMeal(database, buildMeal(profileId, { photoUri: 'photo.jpg' }));
  createWaterEntry(database, buildWaterEntry(profileId));
  return { client, database, profileId, meal };
}

function readRows(database) {
  return database.orm.select().from(records).all();
}

describe('a transaction', () => {
  function writeAndFail(database, profileId) {
    runTransaction(database, () => {
      createWaterEntry(database, buildWaterEntry(profileId));
      throw new Error('Disk full');
    });
  }

  it('emits one event for all its writes', async () => {
    const { database, profileId } = await createPopulatedDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    runTransaction(database, () => {
      createWaterEntry(database, buildWaterEntry(profileId));
      createWaterEntry(database, buildWaterEntry(profileId));
      createProfile(database, buildProfile());
    });

    expect(listener.mock.calls).toEqual([
      [{ resources: ['waterEntry', 'profile'], origin: 'local' }],
    ]);
  });

  it('emits its event after the commit', async () => {
    const { client, database, profileId } = await createPopulatedDatabase();
    const prepareSpy = jest.spyOn(client, 'prepareSync');
    let lastStatement;
    database.subscribe(() => {
      [lastStatement] = prepareSpy.mock.lastCall;
    });

    createWaterEntry(database, buildWaterEntry(profileId));

    expect(lastStatement).toBe('commit');
  });

  it('rolls back when it throws', async () => {
    const { database, profileId } = await createPopulatedDatabase();

    expect(() => writeAndFail(database, profileId)).toThrow('Disk full');

    expect(getDailySummary(database, profileId, TODAY).waterMl).toBe(250);
  });

  it('leaves a rolled-back write out of every event', async () => {
    const { database, profileId } = await createPopulatedDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    expect(() => writeAndFail(database, profileId)).toThrow('Disk full');
    createProfile(database, buildProfile());

    expect(listener.mock.calls).toEqual([[{ resources: ['profile'], origin: 'local' }]]);
  });
});

describe('a further migration', () => {
  function appendMigration(...statements) {
    const { journal, migrations } = readPhoneMigrations();
    const lastEntry = journal.entries.at(-1);
    const entry = { ...lastEntry, idx: lastEntry.idx + 1, when: lastEntry.when + 1 };
    const key = `m${String(entry.idx).padStart(4, '0')}`;
    return {
      journal: { entries: [...journal.entries, entry] },
      migrations: { ...migrations, [key]: statements.join('--> statement-breakpoint') },
    };
  }

  it('keeps the rows, photos and totals', async () => {
    const { client, database, profileId, meal } = await createPopulatedDatabase();
    const expectedRows = readRows(database);
    const migrations = appendMigration("ALTER TABLE records ADD note text DEFAULT 'added'");

    const migrated = await createPhoneDatabase({ client, migrations });

    expect(migrated.orm.get('SELECT note FROM records')).toEqual({ note: 'added' });
    expect(readRows(migrated)).toEqual(expectedRows);
    expect(findMeal(migrated, meal.id).photoUri).toBe('photo.jpg');
    expect(getDailySummary(migrated, profileId, TODAY)).toMatchObject({ kcal: 155, waterMl: 250 });
  });

  it('changes nothing when it fails halfway', async () => {
    const { client, database } = await createPopulatedDatabase();
    const migrations = appendMigration('DELETE FROM records', 'DROP TABLE missing');

    await expect(createPhoneDatabase({ client, migrations })).rejects.toThrow('missing');

    expect(readRows(database)).toHaveLength(3);
  });
});
