import { act, screen, userEvent } from '@testing-library/react-native';
import { listStoredMeals, renderEditor, storeFile } from '@test/app/meal-editor';
import { backend } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { fillField, pressControl } from '@test/app/render-app';
import { router } from 'expo-router';

import { findMeal } from '@/db/meals';

const MANUAL_DRAFT = { status: 'pendingReview', source: 'manual', items: [] };
const WATCH_DRAFT = { ...MANUAL_DRAFT, source: 'watchVoice', inputText: 'two eggs' };

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

describe('a manual draft', () => {
  it('focuses Calories', async () => {
    await renderEditor(phone, MANUAL_DRAFT);

    expect(screen.getByRole('heading', { name: 'Manual entry' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Calories')).toHaveProp('autoFocus', true);
  });

  it('needs only kcal', async () => {
    await renderEditor(phone, MANUAL_DRAFT);

    await fillField('Calories', ' 600,5 ');
    await pressControl('Dinner', 'radio');
    await pressControl('Save');

    expect(listStoredMeals(phone)[0].items).toMatchObject([
      { name: 'Dinner', grams: 100, kcal: 600.5, proteinG: 0, carbsG: 0, fatG: 0 },
    ]);
  });

  it('asks for kcal only after Save', async () => {
    await renderEditor(phone, MANUAL_DRAFT);
    expect(screen.queryByRole('alert')).toBeNull();

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
  });

  it('does not scale from the default weight after it is reopened', async () => {
    await renderEditor(phone, MANUAL_DRAFT);
    await fillField('Calories', '600');
    await fillField('Protein', '30');
    await pressControl('Back');
    await pressControl(/^Lunch, Today/);

    await userEvent.type(screen.getByLabelText('Amount'), '350');

    expect(screen.getByLabelText('Calories')).toHaveDisplayValue('600');
  });

  it('does not scale from the default weight in a copy of the saved meal', async () => {
    const draft = await renderEditor(phone, MANUAL_DRAFT);
    await fillField('Calories', '600');
    await fillField('Protein', '30');
    await pressControl('Save');
    await pressControl('Repeat Lunch, 600 kcal');
    const copy = listStoredMeals(phone).find(({ id }) => id !== draft.id);
    act(() => router.push(`/meals/${copy.id}/edit`));

    await userEvent.type(await screen.findByLabelText('Amount'), '350');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('350');
    expect(screen.getByLabelText('Calories')).toHaveDisplayValue('600');
  });

  it('is deleted on Back while it is empty', async () => {
    const draft = await renderEditor(phone, MANUAL_DRAFT);

    await pressControl('Back');

    expect(findMeal(phone.database, draft.id)).toBeNull();
  });
});

describe('a draft with input and no estimate', () => {
  it('is not estimated by being opened', async () => {
    await renderEditor(phone, WATCH_DRAFT);

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('two eggs');
    expect(backend.estimateRequests).toEqual([]);
  });

  it('is estimated from its edited text', async () => {
    await renderEditor(phone, WATCH_DRAFT);

    await fillField('Description', 'two eggs and toast');
    await pressControl('Estimate');

    expect(backend.estimateRequests).toEqual([{ language: 'en', text: 'two eggs and toast' }]);
    expect(screen.getByRole('heading', { name: 'Review estimate' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Total 235 kcal/)).toBeOnTheScreen();
  });

  it('keeps a typed item beside the estimate', async () => {
    await renderEditor(phone, WATCH_DRAFT);
    await fillField('Calories', '40');

    await pressControl('Estimate');

    expect(screen.getByLabelText(/^Total 275 kcal/)).toBeOnTheScreen();
    expect(screen.getByText(/^Your own items are kept/)).toBeOnTheScreen();
  });

  it('stays a draft without a connection', async () => {
    await renderEditor(phone, WATCH_DRAFT);
    backend.isReachable = false;

    await pressControl('Estimate');

    expect(screen.getByText('No connection, saved as draft')).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('two eggs');
  });

  it('explains a missing photo file and sends no request', async () => {
    await renderEditor(phone, { ...MANUAL_DRAFT, source: 'photo', photoUri: 'missing.jpg' });

    await pressControl('Estimate');

    expect(screen.getByText(/^The photo is no longer on this phone/)).toBeOnTheScreen();
    expect(backend.estimateRequests).toEqual([]);
  });
});

describe('a draft with text and a recording', () => {
  beforeEach(async () => {
    const recordingUri = await storeFile(phone, 'voice.m4a');
    await renderEditor(phone, {
      ...MANUAL_DRAFT,
      source: 'voice',
      inputText: 'tea,',
      recordingUri,
    });
  });

  it('asks before an estimate that would omit the recording', async () => {
    await pressControl('Estimate');

    expect(screen.getByText('Is everything in the description?')).toBeOnTheScreen();
    expect(backend.estimateRequests).toEqual([]);
  });

  it('is estimated from the text alone after a confirmation', async () => {
    await pressControl('Estimate');
    await pressControl('Estimate without audio');

    expect(backend.estimateRequests).toMatchObject([{ text: 'tea,' }]);
  });

  it('is estimated with no question once the recording is transcribed', async () => {
    await pressControl('Turn into text');
    await pressControl('Estimate');

    expect(backend.estimateRequests).toMatchObject([{ text: 'tea, two boiled eggs and toast' }]);
  });

  it('offers no second transcription after it is reopened', async () => {
    await pressControl('Turn into text');
    await pressControl('Back');

    await pressControl(/^tea, two boiled eggs/);

    expect(screen.getByLabelText('Description')).toHaveDisplayValue(
      'tea, two boiled eggs and toast',
    );
    expect(screen.queryByRole('button', { name: 'Turn into text' })).toBeNull();
  });
});
