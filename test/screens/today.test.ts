import { act, fireEvent, screen } from '@testing-library/react-native';
import { backend } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { advanceTime, pressControl, renderApp, setAppState } from '@test/app/render-app';
import { addSecondProfile } from '@test/app/second-profile';
import { buildFoodItem, buildGoal, buildMeal, buildMealTime, TODAY } from '@test/fixtures/builders';
import { Linking, ScrollView } from 'react-native';

import { saveGoal } from '@/db/goals';
import { createMeal } from '@/db/meals';

async function renderWithMeal(mealOverrides, phoneOptions) {
  const phone = await createSignedInPhone(phoneOptions);
  createMeal(phone.database, buildMeal(phone.profile.id, mealOverrides));
  await renderApp(phone.services);
}

it('shows what is left of the goal', async () => {
  await renderWithMeal();

  expect(
    screen.getByLabelText('Eaten 155 kcal, Goal 2,000 kcal, Left 1,845 kcal'),
  ).toBeOnTheScreen();
});

it('shows the excess over the goal', async () => {
  await renderWithMeal({ items: [buildFoodItem({ kcal: 2300 })] });

  expect(screen.getByLabelText(/Over 300 kcal$/)).toBeOnTheScreen();
});

it('shows only the amount for a goal of 0', async () => {
  await renderWithMeal({ items: [buildFoodItem({ kcal: 500 })] }, { goal: { kcal: 0 } });

  expect(screen.getByLabelText('Eaten 500 kcal')).toBeOnTheScreen();
});

it('counts a draft in the badge and not in the totals', async () => {
  await renderWithMeal({ status: 'pendingReview' });

  expect(screen.getByLabelText('Today, 1 meal to review')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Eaten 0 kcal/)).toBeOnTheScreen();
});

it('shows a meal from another time zone at its own date and time', async () => {
  await renderWithMeal({
    eatenAt: '2027-01-06T15:30:00.000Z',
    localDate: TODAY,
    utcOffsetMinutes: 540,
  });

  expect(screen.getByText(/^00:30/)).toBeOnTheScreen();
});

it('compares a past day with the goal that held on it', async () => {
  const { services, database, profile } = await createSignedInPhone();
  const items = [buildFoodItem({ kcal: 2000 })];
  createMeal(database, buildMeal(profile.id, { ...buildMealTime('2027-01-04T13:00'), items }));
  saveGoal(database, profile.id, buildGoal({ effectiveDate: '2027-01-05', kcal: 1600 }));
  await renderApp(services);

  await pressControl(/^Monday/, 'radio');

  expect(screen.getByLabelText('Eaten 2,000 kcal, Goal 2,000 kcal, Left 0 kcal')).toBeOnTheScreen();
});

it('shows no meal of another profile', async () => {
  const { services, database, profile } = await createSignedInPhone();
  createMeal(database, buildMeal(profile.id));
  addSecondProfile(database);
  await renderApp(services);

  await pressControl('Dad', 'radio');

  expect(screen.getByLabelText(/^Eaten 0 kcal/)).toBeOnTheScreen();
  expect(screen.queryByText('Boiled eggs')).not.toBeOnTheScreen();
});

it('renders from a cold start with no connection', async () => {
  backend.isReachable = false;

  await renderWithMeal();

  expect(screen.getByLabelText(/^Eaten 155 kcal/)).toBeOnTheScreen();
});

it('marks the avatar of another profile that has a draft', async () => {
  const { services, database } = await createSignedInPhone();
  createMeal(database, buildMeal(addSecondProfile(database).id, { status: 'pendingReview' }));

  await renderApp(services);

  expect(screen.getByRole('radio', { name: 'Dad' })).toHaveAccessibilityValue({
    text: '1 meal to review',
  });
});

it('returns to today on a widget tap', async () => {
  const addEventListener = jest.spyOn(Linking, 'addEventListener').mockClear();
  await renderWithMeal();
  await pressControl(/^Monday/, 'radio');
  const [, handleUrl] = addEventListener.mock.lastCall;

  act(() => handleUrl({ url: 'miska:///' }));

  expect(screen.getByRole('radio', { name: /^Thursday/ })).toBeChecked();
});

it('scrolls to the top when a day is selected', async () => {
  await renderWithMeal();
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  await pressControl(/^Monday/, 'radio');

  expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});

describe('a 250-point profile row', () => {
  async function selectProfileAt(x) {
    const { services, database } = await createSignedInPhone();
    addSecondProfile(database);
    await renderApp(services);
    fireEvent(screen.getByLabelText('Active profile'), 'layout', {
      nativeEvent: { layout: { width: 250 } },
    });
    fireEvent(screen.getByRole('radio', { name: 'Dad' }), 'layout', {
      nativeEvent: { layout: { x, width: 60 } },
    });
    jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    await pressControl('Dad', 'radio');
  }

  it('scrolls to an active profile beyond its edge', async () => {
    await selectProfileAt(300);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ x: 110 });
  });

  it('keeps its offset if the active profile is visible', async () => {
    await selectProfileAt(100);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ x: 0 });
  });
});

describe('with three drafts', () => {
  beforeEach(async () => {
    const { services, database, profile } = await createSignedInPhone();
    for (const time of ['06:00', '07:00', '08:00']) {
      const mealTime = buildMealTime(`${TODAY}T${time}`);
      createMeal(database, buildMeal(profile.id, { ...mealTime, status: 'pendingReview' }));
    }
    await renderApp(services);
  });

  it('lists only the newest', () => {
    expect(screen.getByText(/^Today · /)).toHaveTextContent('Today · 08:00');
  });

  it('lists every draft after Show all', async () => {
    await pressControl('Show all');

    expect(screen.getAllByText(/^Today · /)).toHaveLength(3);
  });
});

describe('after midnight', () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date('2027-01-07T23:50'));
    await renderWithMeal();
  });

  async function resumeNextMorning() {
    await setAppState('background');
    jest.setSystemTime(new Date('2027-01-08T07:00'));
    await setAppState('active');
  }

  it('starts the new day while the app stays open', async () => {
    await advanceTime(11 * 60_000);

    expect(screen.getByLabelText(/^Eaten 0 kcal/)).toBeOnTheScreen();
  });

  it('starts the new day when the app resumes', async () => {
    await resumeNextMorning();

    expect(screen.getByLabelText(/^Eaten 0 kcal/)).toBeOnTheScreen();
  });

  it('logs water to the new day', async () => {
    await resumeNextMorning();

    await pressControl('+250 ml of water');

    expect(backend.records.at(-1).data).toMatchObject({ localDate: '2027-01-08', ml: 250 });
  });
});
