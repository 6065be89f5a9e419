import { openLogMeal, typeMeal } from '@test/app/log-meal';
import { getFocusedFieldProps } from '@test/app/meal-editor';
import { backend } from '@test/app/mock-backend';
import { pressControl } from '@test/app/render-app';
import { TextInput } from 'react-native';

function clearFocusCalls() {
  jest.mocked(TextInput.prototype.focus).mockClear();
}

beforeEach(clearFocusCalls);

describe('without consent', () => {
  beforeEach(async () => {
    await openLogMeal({ account: { aiConsentAt: null } });
    await typeMeal();
    await pressControl('Estimate');
    await pressControl('Decline');
  });

  it('focuses Calories after Decline in Log Meal', () => {
    expect(getFocusedFieldProps()).toHaveProperty('aria-label', 'Calories');
  });

  it('focuses Calories after Decline in the editor', async () => {
    await pressControl('Estimate');
    clearFocusCalls();

    await pressControl('Decline');

    expect(getFocusedFieldProps()).toHaveProperty('aria-label', 'Calories');
  });
});

describe('after another phone has used the quota', () => {
  beforeEach(async () => {
    await openLogMeal();
    await typeMeal();
    backend.account.aiUsage.used = 5;
    await pressControl('Estimate');
  });

  it('focuses no field under the Paywall', () => {
    expect(getFocusedFieldProps()).toBeUndefined();
  });

  it('focuses Calories when the Paywall closes', async () => {
    await pressControl('Close');

    expect(getFocusedFieldProps()).toHaveProperty('aria-label', 'Calories');
  });
});

it('focuses no field of a draft that can be estimated', async () => {
  await openLogMeal();
  await typeMeal();
  backend.isReachable = false;
  await pressControl('Estimate');

  await pressControl(/^two boiled eggs/);

  expect(getFocusedFieldProps()).toBeUndefined();
});

it('focuses Calories after Enter manually with a description', async () => {
  await openLogMeal();
  await typeMeal();

  await pressControl('Enter manually');

  expect(getFocusedFieldProps()).toHaveProperty('aria-label', 'Calories');
});
