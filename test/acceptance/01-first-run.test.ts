import { screen } from '@testing-library/react-native';
import { completeOnboarding, signInByEmail } from '@test/app/first-run';
import { API_URL, backend } from '@test/app/mock-backend';
import { fillField, pressControl, renderApp } from '@test/app/render-app';
import { createFakeServices } from '@test/fakes/create-fake-services';

it('a fresh install ends with one profile, 0 kcal and no meals', async () => {
  await renderApp(createFakeServices(API_URL));

  await completeOnboarding();
  await signInByEmail();
  await fillField('Name', 'Mum');
  await pressControl('Save');

  expect(screen.getByLabelText(/^Eaten 0 kcal/)).toBeOnTheScreen();
  expect(screen.getByText('No meals yet')).toBeOnTheScreen();
  expect(backend.records.filter((record) => record.type === 'profile')).toHaveLength(1);
});
