import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { acceptDisclaimer, completeOnboarding, signInByEmail } from '@test/app/first-run';
import { API_URL, backend } from '@test/app/mock-backend';
import { pressControl, renderApp, restartApp } from '@test/app/render-app';
import { createFakeServices } from '@test/fakes/create-fake-services';
import { buildAccount } from '@test/fixtures/builders';
import { getLocales } from 'expo-localization';

it('starts in the language of the device', async () => {
  jest.mocked(getLocales).mockReturnValueOnce([{ languageTag: 'uk-UA', languageCode: 'uk' }]);

  await renderApp(createFakeServices(API_URL));

  expect(screen.getByText('Вітаємо в Мисці')).toBeOnTheScreen();
});

it('requires the disclaimer tick', async () => {
  await renderApp(createFakeServices(API_URL));

  await pressControl('Continue');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('stops at the consent step after a double tap on Continue', async () => {
  await renderApp(createFakeServices(API_URL));
  await pressControl('Continue');
  await pressControl('I understand', 'checkbox');

  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await pressControl('Continue');

  expect(screen.getByRole('switch', { name: 'Allow AI processing' })).toBeOnTheScreen();
});

it('resumes at the first unfinished step, with consent off', async () => {
  const services = createFakeServices(API_URL);
  await renderApp(services);
  await acceptDisclaimer();

  await restartApp(services);

  expect(screen.getByRole('switch', { name: 'Allow AI processing' })).not.toBeChecked();
});

it('applies given consent at the sign-in that follows', async () => {
  await renderApp(createFakeServices(API_URL));
  await acceptDisclaimer();
  fireEvent(screen.getByRole('switch'), 'valueChange', true);
  await pressControl('Continue');

  await signInByEmail();

  expect(backend.account.aiConsentAt).toMatch(/^2027-01-07T11:00/);
});

it('withdraws the consent of an existing account if the toggle stays off', async () => {
  backend.account = buildAccount();
  await renderApp(createFakeServices(API_URL));
  await completeOnboarding();

  await signInByEmail();

  expect(backend.account.aiConsentAt).toBeNull();
});

it('copies the chosen units to the account', async () => {
  await renderApp(createFakeServices(API_URL));
  await pressControl('US', 'radio');
  await completeOnboarding();

  await signInByEmail();

  expect(backend.account.units).toBe('us');
});

it('takes the language of an existing account if none was chosen', async () => {
  backend.account = buildAccount({ language: 'uk' });
  await renderApp(createFakeServices(API_URL));
  await completeOnboarding();

  await signInByEmail();

  expect(screen.getByRole('button', { name: 'Зберегти' })).toBeOnTheScreen();
});
