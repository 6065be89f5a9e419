import { screen } from '@testing-library/react-native';
import { openLogMeal, typeMeal } from '@test/app/log-meal';
import { API_URL } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { pressControl, renderApp, restartApp, setAppState } from '@test/app/render-app';
import { createFakeServices } from '@test/fakes/create-fake-services';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { listDrafts } from '@/db/meals';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

describe('the splash screen', () => {
  beforeEach(() => jest.mocked(hideSplashScreen).mockClear());

  it('stays while the database opens', async () => {
    const { services } = await createSignedInPhone();
    jest.spyOn(services.databaseStorage, 'openDatabase').mockReturnValue(new Promise(() => {}));

    await renderApp(services);

    expect(hideSplashScreen).not.toHaveBeenCalled();
  });

  it('hides on a fresh install', async () => {
    await renderApp(createFakeServices(API_URL));

    expect(hideSplashScreen).toHaveBeenCalled();
  });

  it.each(['/', '/privacy', '/coach', '/unknown'])('hides after a start at %s', async (url) => {
    const { services } = await createSignedInPhone();

    await renderApp(services, url);

    expect(hideSplashScreen).toHaveBeenCalled();
  });
});

it('opens the database again on Retry', async () => {
  const { services } = await createSignedInPhone();
  jest
    .spyOn(services.databaseStorage, 'openDatabase')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  // React logs the error that the boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp(services);
  consoleError.mockRestore();

  await pressControl('Retry');

  expect(screen.getByLabelText(/^Eaten 0 kcal/)).toBeOnTheScreen();
});

describe('a meal that was typed before the app went to the background', () => {
  it('is a draft after a termination', async () => {
    const { services } = await openLogMeal();
    await typeMeal('borscht');
    await setAppState('background');

    await restartApp(services);

    expect(screen.getByRole('button', { name: /^borscht/ })).toBeOnTheScreen();
  });

  it('is still one draft after Estimate', async () => {
    const { database } = await openLogMeal();
    await typeMeal('borscht');
    await setAppState('background');
    await setAppState('active');

    await pressControl('Estimate');

    expect(listDrafts(database)).toMatchObject([{ inputText: 'borscht', aiEstimated: true }]);
  });
});
