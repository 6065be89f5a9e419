import { getDayRange } from '@miska/core/calendar/local-date';
import { createMealForm } from '@miska/core/meals/meal-form';
import { buildMeal, buildMealTime, buildProfile, TODAY } from '@test/fixtures/builders';
import { TOAST } from '@test/fixtures/meal-form';
import { createPhoneDatabase } from '@test/fixtures/phone-database';

import { listExpiredPaths } from './attachments';
import { findDraftForm, saveDraftEdits, saveDraftEstimate } from './draft-edits';
import {
  closeDraftEditing,
  createMeal,
  deleteMeal,
  discardDraft,
  findMeal,
  listDrafts,
  listSavedMeals,
  saveMeal,
  updateMeal,
} from './meals';
import { createProfile, deleteProfile } from './profiles';

let database;
let profile;

beforeEach(async () => {
  database = await createPhoneDatabase();
  profile = createProfile(database, buildProfile());
});

function storeMeal(overrides) {
  return createMeal(database, buildMeal(profile.id, overrides));
}

function storeDraft(overrides) {
  return storeMeal({ status: 'pendingReview', ...overrides });
}

function listItemNames(mealId) {
  return findMeal(database, mealId).items.map((item) => item.name);
}

describe('listSavedMeals', () => {
  it('orders meals by the time that they were eaten', () => {
    const lunch = storeMeal();
    const breakfast = storeMeal(buildMealTime('2027-01-07T08:00'));

    expect(listSavedMeals(database, profile.id, getDayRange(TODAY))).toEqual([breakfast, lunch]);
  });

  it('excludes drafts, other days and other profiles', () => {
    storeDraft();
    storeMeal(buildMealTime('2027-01-06T23:59'));
    storeMeal({ profileId: createProfile(database, buildProfile({ name: 'Dad' })).id });

    expect(listSavedMeals(database, profile.id, getDayRange(TODAY))).toEqual([]);
  });
});

describe('listDrafts', () => {
  it('excludes an empty manual draft', () => {
    storeDraft({ items: [] });

    expect(listDrafts(database)).toEqual([]);
  });
});

describe('saveMeal', () => {
  it('releases the recording of a saved draft and keeps its photo', () => {
    const draft = storeDraft({ photoUri: 'photo.jpg', recordingUri: 'voice.m4a' });

    saveMeal(database, { ...draft, status: 'saved' });

    expect(listExpiredPaths(database)).toEqual(['voice.m4a']);
  });

  it('keeps the draft when the meal is invalid', () => {
    const draft = storeDraft();

    expect(() => saveMeal(database, { ...draft, status: 'saved', items: [] })).toThrow(/items/);
    expect(listDrafts(database)).toEqual([draft]);
  });

  it('restores a deleted meal with its photo', () => {
    const meal = storeMeal({ photoUri: 'photo.jpg' });
    deleteMeal(database, meal);

    saveMeal(database, meal);

    expect(findMeal(database, meal.id)).toEqual(meal);
  });

  it('rejects a draft of a deleted profile', () => {
    const draft = storeDraft();
    deleteProfile(database, profile.id);

    expect(() => saveMeal(database, draft)).toThrow(/^No profile has id/);
  });
});

describe('updateMeal', () => {
  it('does not restore a deleted meal', () => {
    const meal = storeMeal();
    deleteMeal(database, meal);

    updateMeal(database, { id: meal.id, type: 'dinner' });

    expect(findMeal(database, meal.id)).toBeNull();
  });
});

describe('discardDraft', () => {
  it('leaves a saved meal and its photo alone', () => {
    const meal = storeMeal({ photoUri: 'photo.jpg' });

    discardDraft(database, meal.id);

    expect(findMeal(database, meal.id)).toEqual(meal);
  });
});

describe('saveDraftEdits', () => {
  it('stores the form apart from the fields of the meal', () => {
    const draft = storeDraft();
    const form = createMealForm(draft);

    saveDraftEdits(database, draft, form);

    expect(findDraftForm(database, draft.id)).toEqual(form);
    expect(findMeal(database, draft.id)).toEqual(draft);
  });

  it('does not overwrite an estimate that arrived meanwhile', () => {
    const draft = storeDraft({ items: [], inputText: 'toast' });
    saveDraftEstimate(database, draft.id, [TOAST]);

    saveDraftEdits(database, draft, createMealForm(draft));

    expect(listItemNames(draft.id)).toEqual(['Toast']);
  });

  it('does not restore a discarded draft', () => {
    const draft = storeDraft();
    discardDraft(database, draft.id);

    saveDraftEdits(database, draft, createMealForm(draft));

    expect(findMeal(database, draft.id)).toBeNull();
  });
});

describe('saveDraftEstimate', () => {
  it('ignores a second estimate', () => {
    const draft = storeDraft({ items: [], inputText: 'toast' });

    saveDraftEstimate(database, draft.id, [TOAST]);
    saveDraftEstimate(database, draft.id, [TOAST]);

    expect(listItemNames(draft.id)).toEqual(['Toast']);
  });

  it('does not change a meal that was saved meanwhile', () => {
    const meal = storeMeal();

    saveDraftEstimate(database, meal.id, [TOAST]);

    expect(listItemNames(meal.id)).toEqual(['Boiled eggs']);
  });
});

describe('closeDraftEditing', () => {
  it('keeps a manual draft that has only a photo', () => {
    const draft = storeDraft({ items: [], photoUri: 'photo.jpg' });

    closeDraftEditing(database);

    expect(findMeal(database, draft.id)).toEqual(draft);
  });
});
