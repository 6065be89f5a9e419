import {
  buildAccount,
  buildGoal,
  buildMeal,
  buildProfile,
  buildWaterEntry,
} from '@test/fixtures/builders';
import { createPhoneDatabase } from '@test/fixtures/phone-database';
import { beforeEach, describe, expect, it } from 'vitest';

import { storeAccount } from '@/db/account-cache';
import { runTransaction } from '@/db/database';
import { saveGoal } from '@/db/goals';
import { createMeal, deleteMeal } from '@/db/meals';
import { createMeasurement } from '@/db/measurements';
import { createProfile, deleteProfile } from '@/db/profiles';
import { coachMessages } from '@/db/schema';
import { createWaterEntry, deleteWaterEntry, saveWaterEntry } from '@/db/water-entries';
import { generateExportChunks } from '@/use-cases/generate-export-chunks';

let database;
let profile;

beforeEach(async () => {
  database = await createPhoneDatabase();
  storeAccount(database, buildAccount());
  profile = createProfile(database, buildProfile());
});

function parseExport(onProgress = () => {}) {
  return JSON.parse([...generateExportChunks(database, { healthDays: [], onProgress })].join(''));
}

function createWaterEntries(entryCount) {
  return runTransaction(database, () =>
    Array.from({ length: entryCount }, () =>
      createWaterEntry(database, buildWaterEntry(profile.id)),
    ),
  );
}

describe('the content', () => {
  it('has every field when nothing was logged', () => {
    expect(parseExport()).toEqual({
      formatVersion: 1,
      exportedAt: '2027-01-07T11:00:00.000Z',
      account: buildAccount(),
      profiles: [profile],
      records: [],
      drafts: [],
      coachMessages: [],
      healthDays: [],
    });
  });

  it('holds each type of record of every profile', () => {
    const child = createProfile(database, buildProfile({ name: 'Child' }));
    saveGoal(database, profile.id, buildGoal());
    createMeal(database, buildMeal(child.id));
    createWaterEntry(database, buildWaterEntry(profile.id));
    createMeasurement(database, { profileId: child.id, date: '2027-01-07', weightKg: 31.5 });

    expect(parseExport().records).toMatchObject([
      { type: 'goal', profileId: profile.id, data: { kcal: 2000 } },
      { type: 'meal', profileId: child.id, data: { items: [{ name: 'Boiled eggs', kcal: 155 }] } },
      { type: 'waterEntry', profileId: profile.id, data: { ml: 250 } },
      { type: 'measurement', profileId: child.id, data: { weightKg: 31.5 } },
    ]);
  });

  it('holds a draft with its text unchanged', () => {
    const inputText = 'Борщ "з пампушками" \\ 🍲';
    createMeal(database, buildMeal(profile.id, { status: 'pendingReview', inputText, items: [] }));

    expect(parseExport().drafts).toMatchObject([{ profileId: profile.id, data: { inputText } }]);
  });

  it('holds a coach thread in its order', () => {
    const fields = { profileId: profile.id, isReferral: false, at: '2027-01-07T11:00:00.000Z' };
    const messages = [
      { ...fields, id: 'b', role: 'user', text: 'What should I eat?' },
      { ...fields, id: 'a', role: 'coach', text: 'More vegetables.' },
    ];
    database.orm.insert(coachMessages).values(messages).run();

    expect(parseExport().coachMessages).toEqual(messages);
  });

  it('omits deleted records and profiles', () => {
    deleteMeal(database, createMeal(database, buildMeal(profile.id)));
    deleteProfile(database, createProfile(database, buildProfile({ name: 'Child' })).id);

    expect(parseExport()).toMatchObject({ profiles: [{ name: 'Mum' }], records: [] });
  });
});

describe('the batches', () => {
  it('report the progress after each 500 records', () => {
    createWaterEntries(1250);
    const ratios = [];

    parseExport((ratio) => ratios.push(ratio));

    expect(ratios).toEqual([0.4, 0.8, 1]);
  });

  it('neither skip nor repeat a record when others change between them', () => {
    const entries = createWaterEntries(1001);

    const { records } = parseExport(() => {
      deleteWaterEntry(database, entries[0]);
      saveWaterEntry(database, { ...entries[1], localDate: '2027-01-08' });
      saveWaterEntry(database, { ...entries[1000], localDate: '2020-01-01' });
    });

    expect(records.map(({ id }) => id)).toEqual(entries.map(({ id }) => id));
  });
});
