import { screen, userEvent } from '@testing-library/react-native';
import { createSignedInPhone } from '@test/app/phone';
import { pressControl, renderApp, setAppState } from '@test/app/render-app';
import { addSecondProfile } from '@test/app/second-profile';
import {
  buildFoodItem,
  buildGoal,
  buildMeal,
  buildMealTime,
  buildWaterEntry,
  TODAY,
} from '@test/fixtures/builders';
import { getCalendars } from 'expo-localization';
import { Rect } from 'react-native-svg';

import { saveGoal } from '@/db/goals';
import { createMeal } from '@/db/meals';
import { createMeasurement } from '@/db/measurements';
import { createWaterEntry } from '@/db/water-entries';

function addMeal({ database, profile }, date, kcal) {
  const items = [buildFoodItem({ kcal })];
  createMeal(database, buildMeal(profile.id, { ...buildMealTime(`${date}T12:00`), items }));
}

/** By role, the name "Today" also matches the row of that day. */
async function openTodayTab() {
  await userEvent.press(screen.getByLabelText('Today'));
}

describe('with two days of 2,000 kcal and a day of only water', () => {
  beforeEach(async () => {
    const phone = await createSignedInPhone();
    addMeal(phone, '2027-01-04', 2000);
    addMeal(phone, '2027-01-05', 2000);
    createWaterEntry(phone.database, buildWaterEntry(phone.profile.id));
    saveGoal(
      phone.database,
      phone.profile.id,
      buildGoal({ effectiveDate: '2027-01-05', kcal: 1600 }),
    );
    addSecondProfile(phone.database);
    await renderApp(phone.services, '/progress');
  });

  it('averages each metric over its own days', () => {
    expect(screen.getByText('2,000 / 1,800 kcal')).toBeOnTheScreen();
    expect(screen.getByLabelText('Water, 250 ml')).toBeOnTheScreen();
  });

  it('gives the chart a spoken summary', () => {
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Calories, bar chart. Average 2,000 kcal over 2 days with data. ' +
        'Lowest 2,000 kcal, highest 2,000 kcal. Average goal 1,800 kcal.',
    );
  });

  it('draws no bar for a day without meals', () => {
    expect(screen.getByRole('img').findAllByType(Rect)).toHaveLength(2);
  });

  it('lists a day without meals as "No data"', () => {
    expect(screen.getByRole('button', { name: 'Today, No data' })).toBeOnTheScreen();
  });

  it('compares each day with the goal that held on it', () => {
    expect(screen.getByRole('button', { name: /4 Jan, 100% of goal/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /5 Jan, 125% of goal/ })).toBeOnTheScreen();
  });

  it('draws a chart for each macro', async () => {
    await pressControl('Macros', 'radio');

    expect(screen.getAllByRole('img', { name: /^(Protein|Carbs|Fat), bar chart/ })).toHaveLength(3);
  });

  it('opens a tapped day on Today', async () => {
    await pressControl(/5 Jan/);

    expect(screen.getByLabelText(/^Eaten 2,000 kcal, Goal 1,600 kcal/)).toBeOnTheScreen();
  });

  it('includes an entry made while another tab was open', async () => {
    await openTodayTab();
    await pressControl('+250 ml of water');

    await pressControl('Progress');

    expect(screen.getByLabelText('Water, 500 ml')).toBeOnTheScreen();
  });

  it('shows none of it after a profile switch', async () => {
    await openTodayTab();
    await pressControl('Dad', 'radio');

    await pressControl('Progress');

    expect(screen.getByText('Nothing for these days')).toBeOnTheScreen();
    expect(screen.queryByText('Daily average')).not.toBeOnTheScreen();
  });
});

describe('the period', () => {
  beforeEach(async () => {
    const phone = await createSignedInPhone();
    addMeal(phone, '2026-12-01', 1000);
    addMeal(phone, '2026-12-31', 2000);
    await renderApp(phone.services, '/progress');
  });

  it('starts as the current week', () => {
    expect(screen.getByRole('heading', { name: '4 Jan – 10 Jan' })).toBeOnTheScreen();
  });

  it('cannot move into the future', async () => {
    await pressControl('Previous week');
    await pressControl('Next week');

    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  it('moves to the previous week', async () => {
    await pressControl('Previous week');

    expect(screen.getByText('2,000 kcal on average')).toBeOnTheScreen();
  });

  it('moves to the previous calendar month', async () => {
    await pressControl('Month', 'radio');
    await pressControl('Previous month');

    expect(screen.getByText('1,500 kcal on average')).toBeOnTheScreen();
  });

  it('advances when the app resumes in a new week', async () => {
    jest.setSystemTime(new Date('2027-01-11T07:00'));

    await setAppState('active');

    expect(screen.getByRole('heading', { name: '11 Jan – 17 Jan' })).toBeOnTheScreen();
  });
});

it('starts the week on Sunday in a locale that does', async () => {
  const { services } = await createSignedInPhone();
  const calendars = [{ ...getCalendars()[0], firstWeekday: 1 }];

  await getCalendars.withImplementation(
    () => calendars,
    () => renderApp(services, '/progress'),
  );

  expect(screen.getByRole('heading', { name: '3 Jan – 9 Jan' })).toBeOnTheScreen();
});

it('shows only the amount for a goal of 0', async () => {
  const phone = await createSignedInPhone({ goal: { kcal: 0 } });
  addMeal(phone, TODAY, 500);

  await renderApp(phone.services, '/progress');

  expect(screen.getByRole('button', { name: 'Today, 500 kcal' })).toBeOnTheScreen();
  expect(screen.queryByText(/%|NaN|∞/)).not.toBeOnTheScreen();
});

it('shows weight and its trend in pounds, continuing from the previous week', async () => {
  const { services, database, profile } = await createSignedInPhone({
    preferences: { units: 'us' },
  });
  [173.6, 172.5, 171.5, 172, 171.5].forEach((weightLb, index) => {
    const date = `2027-01-0${3 + index}`;
    createMeasurement(database, { profileId: profile.id, date, weightKg: weightLb * 0.4536 });
  });
  await renderApp(services, '/progress');

  await pressControl('Weight', 'radio');

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Weight, line chart. 4 days with a weigh-in, latest 171.5 lb. Trend from 173.5 lb to 173 lb',
  );
});

it('opens Measurements', async () => {
  const { services } = await createSignedInPhone();
  await renderApp(services, '/progress');

  await pressControl(/^Measurements/);

  expect(screen.getByRole('heading', { name: 'Measurements' })).toBeOnTheScreen();
});

describe('steps', () => {
  beforeEach(async () => {
    const { services, database } = await createSignedInPhone();
    addSecondProfile(database);
    services.healthReader.setDays([
      { date: '2026-12-02', steps: 5000, activeKcal: null, sleepMinutes: null },
      { date: TODAY, steps: 8200, activeKcal: null, sleepMinutes: null },
    ]);
    await renderApp(services, '/health');
    await pressControl('Connect Apple Health');
    await pressControl('Back');
  });

  async function openStepsChart() {
    await pressControl('Progress');
    await pressControl('Steps', 'radio');
  }

  it('are charted for the bound profile', async () => {
    await openStepsChart();

    expect(screen.getByText('8,200 steps on average')).toBeOnTheScreen();
  });

  it('are fetched for a period before the last 30 days', async () => {
    await openStepsChart();

    await pressControl('Month', 'radio');
    await pressControl('Previous month');

    expect(screen.getByText('5,000 steps on average')).toBeOnTheScreen();
  });

  it('are not shown for another profile', async () => {
    await pressControl('Dad', 'radio');

    await openStepsChart();

    expect(screen.getByText(/Apple Health is set up for Mum/)).toBeOnTheScreen();
    expect(screen.queryByText(/8,200/)).not.toBeOnTheScreen();
  });
});
