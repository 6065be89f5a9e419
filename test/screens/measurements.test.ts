import { shiftDate } from '@miska/core/calendar/local-date';
import { createEmptyMeasurement } from '@miska/core/measurements/measurement';
import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { deleteRow } from '@test/app/delete-row';
import { createOfflinePhone } from '@test/app/offline-phone';
import { fillField, flushPendingWork, pressControl, renderApp } from '@test/app/render-app';
import { buildProfile, TODAY, YESTERDAY } from '@test/fixtures/builders';

import { createMeasurement, listMeasurements } from '@/db/measurements';
import { createProfile } from '@/db/profiles';

let phone;

function seedMeasurement(overrides) {
  const measurement = { ...createEmptyMeasurement(TODAY), profileId: phone.profile.id };
  createMeasurement(phone.database, { ...measurement, ...overrides });
}

async function renderMeasurements({ measurements = [], ...preferences } = {}) {
  phone = await createOfflinePhone({ preferences });
  measurements.forEach(seedMeasurement);
  await renderApp(phone.services, '/measurements');
}

async function addWeight(text) {
  await pressControl('Add measurement');
  await fillField('Weight', text);
  await pressControl('Save');
}

function listStoredMeasurements() {
  return listMeasurements(phone.database, phone.profile.id);
}

describe('adding', () => {
  it('opens no new form if the second tap on Save hits Add measurement', async () => {
    await renderMeasurements();
    await addWeight('72');

    fireEvent.press(screen.getByRole('button', { name: 'Add measurement' }));
    await flushPendingWork();

    expect(screen.queryByText('New measurement')).not.toBeOnTheScreen();
  });

  it.each(['72,5', '72.5', ' 72,5 '])('reads "%s" as 72.5 kg', async (text) => {
    await renderMeasurements();

    await addWeight(text);

    expect(screen.getByRole('button', { name: 'Today, 72.5 kg' })).toBeOnTheScreen();
  });

  it.each(['72,5', '72.5', ' 72,5 '])('reads "%s" as 72.5 kg in Ukrainian', async (text) => {
    await renderMeasurements({ language: 'uk' });

    await pressControl('Додати замір');
    await fillField('Вага', text);
    await pressControl('Зберегти');

    expect(screen.getByRole('button', { name: 'Сьогодні, 72,5 кг' })).toBeOnTheScreen();
  });

  it('stores pounds as kilograms and shows the same pounds again', async () => {
    await renderMeasurements({ units: 'us' });

    await addWeight('233');
    await pressControl(/^Today/);

    expect(listStoredMeasurements()).toMatchObject([{ weightKg: 105.6888 }]);
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('233');
  });

  it('names the range for an implausible value', async () => {
    await renderMeasurements();

    await addWeight('725');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 2 to 400');
  });

  it('asks for a value until any field has one', async () => {
    await renderMeasurements();
    await addWeight('');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter at least one value');

    await fillField('Waist', '80');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('saves once on a double tap', async () => {
    await renderMeasurements();
    await pressControl('Add measurement');
    await fillField('Weight', '70');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushPendingWork();

    expect(listStoredMeasurements()).toHaveLength(1);
  });

  it('keeps the input for a retry after a failed save', async () => {
    await renderMeasurements();
    phone.services.databaseStorage.setWritesFailing(true);
    await addWeight('70');
    phone.services.databaseStorage.setWritesFailing(false);

    await pressControl('Save');

    expect(listStoredMeasurements()).toMatchObject([{ weightKg: 70 }]);
  });
});

describe('editing', () => {
  it('leaves untouched values exact in US units', async () => {
    await renderMeasurements({ units: 'us', measurements: [{ weightKg: 72.5, waistCm: 80 }] });
    await pressControl(/^Today/);

    await fillField('Hips', '40');
    await pressControl('Save');

    expect(listStoredMeasurements()).toMatchObject([
      { weightKg: 72.5, waistCm: 80, hipsCm: 101.6 },
    ]);
  });

  it('returns to the list after a deletion, even with unsaved changes', async () => {
    await renderMeasurements({ measurements: [{ weightKg: 70 }] });
    await pressControl(/^Today/);
    await fillField('Weight', '71');

    await pressControl('Delete measurement');

    expect(screen.getByText('No measurements yet')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('restores a deleted measurement on Undo', async () => {
    await renderMeasurements({ measurements: [{ weightKg: 70 }] });
    await deleteRow(/^Today/);

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Today, 70 kg' })).toBeOnTheScreen();
  });

  it('compares the last two measurements that have a weight', async () => {
    const measurements = [
      { date: '2027-01-01', weightKg: 71 },
      { date: YESTERDAY, weightKg: 70.4 },
      { date: TODAY, waistCm: 80 },
    ];

    await renderMeasurements({ measurements });

    expect(screen.getByText('−0.6 kg since 1 Jan 2027')).toBeOnTheScreen();
  });

  it('reads another page whenever its end is reached', async () => {
    const measurements = Array.from({ length: 120 }, (_, index) => ({
      date: shiftDate(TODAY, -index),
      weightKg: 70,
    }));

    // Rows have no height in Jest, so the list reaches its end without scrolling.
    await renderMeasurements({ measurements });

    expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(120);
  });

  it('shows no measurement of another profile', async () => {
    phone = await createOfflinePhone();
    const otherProfile = createProfile(phone.database, buildProfile({ name: 'Dad' }));
    seedMeasurement({ profileId: otherProfile.id, weightKg: 90 });

    await renderApp(phone.services, '/measurements');

    expect(screen.getByText('No measurements yet')).toBeOnTheScreen();
    expect(screen.queryByText('Latest weight')).toBeNull();
  });
});
