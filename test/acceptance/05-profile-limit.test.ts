import { screen } from '@testing-library/react-native';
import { createSignedInPhone } from '@test/app/phone';
import { pressControl, renderApp } from '@test/app/render-app';
import { buildProfile } from '@test/fixtures/builders';

import { createProfile } from '@/db/profiles';

it('with three profiles on the free plan, Add profile is disabled and the notice is shown', async () => {
  const { services, database } = await createSignedInPhone();
  createProfile(database, buildProfile({ name: 'Dad' }));
  createProfile(database, buildProfile({ name: 'Son' }));
  await renderApp(services);
  await pressControl('Manage profiles');

  await pressControl('Add profile');

  expect(screen.getByRole('button', { name: 'Add profile' })).toBeDisabled();
  expect(screen.getByText(/^The free plan includes 3 profiles/)).toBeOnTheScreen();
});
