import { buildGoal, buildMeal, buildWaterEntry } from '@test/fixtures/builders';
import { startTestServer } from '@test/server/start-test-server';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { listExpiredPaths } from '@/db/attachments';
import { saveGoal } from '@/db/goals';
import { createMeal, deleteMeal, findMeal, listDrafts, saveMeal } from '@/db/meals';
import { deleteProfile, listProfiles, updateProfile } from '@/db/profiles';
import { createWaterEntry } from '@/db/water-entries';
import { pushRecords } from '@/sync/push-records';

import { interceptFirstResponse, listLiveRecords, syncInOrder } from './sync-phone';
import { createTwoPhones } from './two-phones';

const DAY_MS = 86_400_000;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('edits', () => {
  it('keeps the version that reached the server first on a tie', async () => {
    const { first, second, meal } = await createTwoPhones(server);
    saveMeal(first.database, { ...meal, inputText: 'first' });
    saveMeal(second.database, { ...meal, inputText: 'second' });

    await syncInOrder(first, second);

    expect(findMeal(second.database, meal.id).inputText).toBe('first');
  });

  it('applies an edit from a phone whose clock is behind', async () => {
    const { first, second, meal } = await createTwoPhones(server);
    second.clock.nowMs -= DAY_MS;
    saveMeal(second.database, { ...meal, inputText: 'edited' });

    await syncInOrder(second, first);

    expect(findMeal(first.database, meal.id).inputText).toBe('edited');
  });

  it('sends an edit made while the same meal is being pushed', async () => {
    const { first, second, meal } = await createTwoPhones(server);
    saveMeal(first.database, { ...meal, inputText: 'before' });
    const editMeal = () => saveMeal(first.database, { ...meal, inputText: 'during' });

    await syncInOrder(interceptFirstResponse(first, 'pushRecords', editMeal), second);

    expect(findMeal(second.database, meal.id).inputText).toBe('during');
  });
});

describe('photos', () => {
  it('keeps the photo when a pull replaces the meal', async () => {
    const { first, second, meal } = await createTwoPhones(server);
    saveMeal(second.database, { ...meal, photoUri: null, type: 'dinner' });

    await syncInOrder(second, first);

    expect(findMeal(first.database, meal.id)).toMatchObject({
      type: 'dinner',
      photoUri: 'photo.jpg',
    });
  });

  it('restores the photo when another phone undoes a pulled deletion', async () => {
    const { first, second, meal } = await createTwoPhones(server);
    deleteMeal(second.database, meal);
    await syncInOrder(second, first);
    saveMeal(second.database, { ...meal, photoUri: null });
    first.clock.nowMs += DAY_MS;

    await syncInOrder(second, first);

    expect(findMeal(first.database, meal.id).photoUri).toBe('photo.jpg');
  });

  it('releases the photo seven days after a pulled deletion', async () => {
    const { first, second, meal } = await createTwoPhones(server);
    deleteMeal(second.database, meal);
    await syncInOrder(second, first);

    first.clock.nowMs += 7 * DAY_MS;

    expect(listExpiredPaths(first.database)).toEqual(['photo.jpg']);
  });

  it('releases the photo of a deleted meal as soon as its profile is deleted', async () => {
    const { first, mum, meal } = await createTwoPhones(server);
    deleteMeal(first.database, meal);

    deleteProfile(first.database, mum.id);

    expect(listExpiredPaths(first.database)).toEqual(['photo.jpg']);
  });
});

describe('a deleted profile', () => {
  it('leaves no content on the server or on a phone that was still logging to it', async () => {
    const { client, first, second, mum, dad } = await createTwoPhones(server);
    deleteProfile(second.database, mum.id);
    saveGoal(first.database, mum.id, buildGoal());
    createWaterEntry(first.database, buildWaterEntry(mum.id));
    createMeal(first.database, buildMeal(mum.id, { status: 'pendingReview' }));

    await syncInOrder(second, first);

    const serverRows = await server.query(
      "SELECT type, body -> 'data' AS data FROM records WHERE account_id = $1 AND profile_id = $2",
      [client.account.id, mum.id],
    );
    expect(serverRows).toEqual([{ type: 'profile', data: null }]);
    expect(listLiveRecords(first)).toMatchObject([{ id: dad.id }]);
    expect(listDrafts(first.database)).toEqual([]);
    expect(listExpiredPaths(first.database)).toEqual(['photo.jpg']);
  });

  it('stays deleted after a later rename on another phone', async () => {
    const { first, second, mum } = await createTwoPhones(server);
    deleteProfile(first.database, mum.id);
    second.clock.nowMs += DAY_MS;
    updateProfile(second.database, { ...mum, name: 'Mother' });

    await syncInOrder(second, first, second);

    expect(listProfiles(second.database)).toMatchObject([{ name: 'Dad' }]);
  });

  it('takes with it a meal that was moved to it offline', async () => {
    const { first, second, dad, meal } = await createTwoPhones(server);
    saveMeal(first.database, { ...meal, profileId: dad.id });
    deleteProfile(first.database, dad.id);

    await syncInOrder(first, second);

    expect(findMeal(second.database, meal.id)).toBeNull();
  });

  it('takes with it a meal that another phone has moved to it', async () => {
    const { first, second, dad, meal } = await createTwoPhones(server);
    saveMeal(first.database, { ...meal, profileId: dad.id });
    deleteProfile(second.database, dad.id);

    await syncInOrder(first, second);

    expect(findMeal(second.database, meal.id)).toBeNull();
  });

  it('leaves a meal that another phone has moved out of it', async () => {
    const { first, second, mum, dad, meal } = await createTwoPhones(server);
    saveMeal(first.database, { ...meal, profileId: dad.id });
    deleteProfile(second.database, mum.id);

    await syncInOrder(second, first, second);

    expect(findMeal(second.database, meal.id).profileId).toBe(dad.id);
  });

  it('takes with it a meal whose move was superseded by a version that was never pulled', async () => {
    const { first, second, mum, dad, meal } = await createTwoPhones(server);
    saveMeal(first.database, { ...meal, profileId: dad.id });
    second.clock.nowMs += DAY_MS;
    saveMeal(second.database, { ...meal, type: 'dinner' });
    await pushRecords(second);
    await pushRecords(first);
    deleteProfile(second.database, mum.id);

    await syncInOrder(second, first);

    expect(findMeal(first.database, meal.id)).toBeNull();
  });
});
