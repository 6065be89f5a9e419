import { screen } from '@testing-library/react-native';
import { completeOnboarding, signInByEmail } from '@test/app/first-run';
import { API_URL, backend } from '@test/app/mock-backend';
import { fillField, pressControl, renderApp } from '@test/app/render-app';
import { createFakeServices } from '@test/fakes/create-fake-services';

beforeEach(async () => {
  await renderApp(createFakeServices(API_URL));
  await completeOnboarding();
});

it('names an invalid email address', async () => {
  await fillField('Email', 'parent@');
  await pressControl('Send code');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like name@example.com');
});

it('keeps the address when the server is unreachable', async () => {
  backend.isReachable = false;

  await fillField('Email', 'parent@example.com');
  await pressControl('Send code');

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('parent@example.com');
});

it('shows a wrong code beside its field', async () => {
  await signInByEmail('654321');

  expect(screen.getByRole('alert')).toHaveTextContent(/^That code is wrong or has expired/);
});

it('accepts a code typed with spaces', async () => {
  await signInByEmail(' 123 456 ');

  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

it('signs in with Apple', async () => {
  await pressControl(/Apple/);

  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});
