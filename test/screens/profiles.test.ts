import { createEmptyMeasurement } from '@miska/core/measurements/measurement';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createOfflinePhone } from '@test/app/offline-phone';
import { fillField, flushPendingWork, pressControl, renderApp } from '@test/app/render-app';
import {
  buildFoodItem,
  buildMeal,
  buildMealTime,
  buildProfile,
  buildWaterEntry,
  NOW,
  TODAY,
} from '@test/fixtures/builders';
import { isNotNull } from 'drizzle-orm';
import { router } from 'expo-router';

import { listGoals } from '@/db/goals';
import { createMeal } from '@/db/meals';
import { createMeasurement } from '@/db/measurements';
import { createProfile, listProfiles } from '@/db/profiles';
import { coachMessages, drafts, records } from '@/db/schema';
import { createWaterEntry } from '@/db/water-entries';

async function renderProfiles({ otherNames = [], ...phoneOptions } = {}) {
  const phone = await createOfflinePhone(phoneOptions);
  otherNames.forEach((name) => createProfile(phone.database, buildProfile({ name })));
  await renderApp(phone.services, '/profiles');
  return phone;
}

async function deleteProfile(name) {
  await pressControl(`Edit ${name}`);
  await pressControl('Delete profile');
  await pressControl('Delete');
}

describe('the list', () => {
  const expiredPro = { plan: 'pro', planExpiresAt: '2027-01-01T00:00:00.000Z' };

  it('makes a tapped profile active', async () => {
    await renderProfiles({ otherNames: ['Dad'] });

    await pressControl(/^Dad/, 'radio');

    expect(screen.getByRole('radio', { name: /^Dad/ })).toBeChecked();
  });

  it('leads from the limit notice to the Paywall', async () => {
    await renderProfiles({ otherNames: ['Dad', 'Son'] });

    await pressControl('See plans');

    expect(screen).toHavePathnameWithParams('/paywall?reason=profileLimit');
  });

  it('allows a fourth profile on pro', async () => {
    await renderProfiles({ otherNames: ['Dad', 'Son'], account: { plan: 'pro' } });

    expect(screen.getByRole('button', { name: 'Add profile' })).toBeEnabled();
  });

  it('blocks a new profile after a downgrade', async () => {
    await renderProfiles({ otherNames: ['Dad', 'Son', 'Gran'], account: expiredPro });

    expect(screen.getByRole('button', { name: 'Add profile' })).toBeDisabled();
    expect(screen.getByText(/All of yours keep working/)).toBeOnTheScreen();
  });

  it('keeps every profile writable after a downgrade', async () => {
    await renderProfiles({ otherNames: ['Dad', 'Son', 'Gran'], account: expiredPro });

    await pressControl('Edit Gran');
    await fillField('Name', 'Granny');
    await pressControl('Save');

    expect(screen.getByRole('radio', { name: 'Granny' })).toBeOnTheScreen();
  });
});

describe('adding', () => {
  async function openForm(options) {
    const phone = await renderProfiles(options);
    await pressControl('Add profile');
    return phone;
  }

  it('needs only a name, and opens Today for the new profile', async () => {
    await openForm();

    await fillField('Name', ' Dad ');
    await pressControl('Save');

    expect(screen).toHavePathname('/');
    expect(screen.getByRole('radio', { name: 'Dad' })).toBeChecked();
  });

  it('opens Today also if the form was opened over another tab', async () => {
    const { services } = await createOfflinePhone();
    await renderApp(services, '/history');
    act(() => router.navigate('/profiles/new'));

    await fillField('Name', 'Dad');
    await pressControl('Save');

    expect(screen).toHavePathname('/');
  });

  it('creates one profile on a double tap', async () => {
    const { database } = await openForm();
    await fillField('Name', 'Dad');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushPendingWork();

    expect(listProfiles(database)).toHaveLength(2);
  });

  it('names the error of each invalid field', async () => {
    await openForm();
    await fillField('Birth year', '2030');
    await fillField('Height', '1,8');

    await pressControl('Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByText('Enter a year from 1900 to 2027')).toBeOnTheScreen();
    expect(screen.getByText('Enter 40 to 250')).toBeOnTheScreen();
  });

  it('adapts only the untouched default goals to a child', async () => {
    await openForm();
    await fillField('Water', '1000');

    await fillField('Birth year', '2022');

    expect(screen.getByLabelText('Calories')).toHaveDisplayValue('1400');
    expect(screen.getByLabelText('Water')).toHaveDisplayValue('1000');
  });

  it('asks before Back discards typed text', async () => {
    await openForm();
    await fillField('Name', 'Dad');

    await pressControl('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  const inUsUnits = { preferences: { units: 'us' } };

  it('stores a height and a water goal typed in US units as metric', async () => {
    const { database, profile } = await renderProfiles(inUsUnits);
    await pressControl('Edit Mum');

    await fillField('Height, inches', '5');
    await fillField('Water', '64');
    await pressControl('Save');

    expect(listProfiles(database)[0].heightCm).toBe(165.1);
    expect(listGoals(database, profile.id).at(-1).waterMl).toBe(1893);
  });

  it('leaves untouched values exact in US units', async () => {
    const { database, profile } = await renderProfiles(inUsUnits);
    await pressControl('Edit Mum');

    await pressControl('Save');

    expect(listProfiles(database)[0].heightCm).toBe(168);
    expect(listGoals(database, profile.id)).toMatchObject([{ waterMl: 2000 }]);
  });

  it('reads an empty goal as no goal', async () => {
    const { database, profile } = await renderProfiles();
    await pressControl('Edit Mum');

    await fillField('Calories', '');
    await pressControl('Save');

    expect(listGoals(database, profile.id).at(-1).kcal).toBe(0);
  });
});

describe('a goal change', () => {
  beforeEach(async () => {
    const { services, database, profile } = await createOfflinePhone();
    const items = [buildFoodItem({ kcal: 2000 })];
    createMeal(database, buildMeal(profile.id, { ...buildMealTime('2027-01-06T19:00'), items }));
    await renderApp(services, '/profiles');
    await pressControl('Edit Mum');
    await fillField('Calories', '1600');
    await pressControl('Save');
  });

  it('applies today and leaves yesterday at its own goal', async () => {
    await pressControl('History');
    expect(screen.getByText('0 / 1,600 kcal')).toBeOnTheScreen();

    await pressControl(/ 6 January/, 'radio');

    expect(screen.getByText('2,000 / 2,000 kcal')).toBeOnTheScreen();
  });

  it('appears first in the goal history', async () => {
    await pressControl('Manage profiles');
    await pressControl('Edit Mum');

    const [newest, oldest] = screen.getAllByText(/^From /);

    expect(newest).toHaveTextContent('From 7 Jan 2027');
    expect(oldest).toHaveTextContent('From 1 Jan 2027');
  });
});

describe('deleting', () => {
  async function seedContent({ services, database, profile }) {
    const profileId = profile.id;
    const photoUri = await services.fileStorage.importFile('account', 'file:///cache/meal.jpg');
    const recordingUri = await services.fileStorage.importFile('account', 'file:///cache/note.m4a');
    const message = { id: 'message-1', role: 'user', text: 'Hello', isReferral: false };
    createMeal(database, buildMeal(profileId, { photoUri }));
    createMeal(database, buildMeal(profileId, { status: 'pendingReview', recordingUri }));
    createWaterEntry(database, buildWaterEntry(profileId));
    createMeasurement(database, { ...createEmptyMeasurement(TODAY), profileId, weightKg: 60 });
    database.orm
      .insert(coachMessages)
      .values({ ...message, profileId, at: NOW.toISOString() })
      .run();
  }

  it('leaves no record, draft, coach message or file of the profile', async () => {
    const phone = await createOfflinePhone();
    const { orm } = phone.database;
    await seedContent(phone);
    await renderApp(phone.services, '/profiles');

    await deleteProfile('Mum');

    expect(orm.select().from(records).where(isNotNull(records.data)).all()).toEqual([]);
    expect(orm.select().from(drafts).all()).toEqual([]);
    expect(orm.select().from(coachMessages).all()).toEqual([]);
    expect(phone.services.fileStorage.listPaths()).toEqual([]);
  });

  it('keeps the profile on Cancel', async () => {
    const { database } = await renderProfiles();
    await pressControl('Edit Mum');
    await pressControl('Delete profile');

    await pressControl('Cancel');

    expect(listProfiles(database)).toHaveLength(1);
  });

  it('returns to the list with another profile active', async () => {
    await renderProfiles({ otherNames: ['Dad'] });

    await deleteProfile('Mum');

    expect(screen).toHavePathname('/profiles');
    expect(screen.getByRole('radio', { name: /^Dad/ })).toBeChecked();
  });

  it('leads through Setup to Today after the last profile', async () => {
    await renderProfiles();

    await deleteProfile('Mum');
    expect(screen.getByText('Set up your profile')).toBeOnTheScreen();
    await fillField('Name', 'Dad');
    await pressControl('Save');

    expect(screen.getByText('No meals yet')).toBeOnTheScreen();
  });
});
