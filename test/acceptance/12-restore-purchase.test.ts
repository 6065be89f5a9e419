import { screen } from '@testing-library/react-native';
import { completeOnboarding, signInByEmail } from '@test/app/first-run';
import { API_URL, backend } from '@test/app/mock-backend';
import { fillField, pressControl, renderApp } from '@test/app/render-app';
import { createFakeServices } from '@test/fakes/create-fake-services';
import { buildProfileRecord } from '@test/server/sync-records';

/** Signs in on an empty install whose store account holds pro, and taps Restore. */
async function restoreAfterReinstall(profileCount) {
  backend.records = Array.from({ length: profileCount }, () => buildProfileRecord());
  const services = createFakeServices(API_URL);
  services.billing.grantPro();
  await renderApp(services);
  await completeOnboarding();
  await signInByEmail();
  await pressControl('Manage profiles');
  await pressControl('See plans');
  await pressControl('Restore purchases');
}

async function addProfile(name) {
  await pressControl('Add profile');
  await fillField('Name', name);
  await pressControl('Save');
}

it('shows the pro plan after Restore on a reinstall', async () => {
  await restoreAfterReinstall(3);

  expect(
    screen.getByLabelText('Pro, Your plan, 100 AI actions a day, 8 profiles'),
  ).toBeOnTheScreen();
});

it('adds a fourth profile after Restore', async () => {
  await restoreAfterReinstall(3);
  await pressControl('Close');

  await addProfile('Grandma');

  expect(screen.getByRole('radio', { name: 'Grandma' })).toBeOnTheScreen();
});

it('allows no ninth profile after Restore', async () => {
  await restoreAfterReinstall(7);
  await pressControl('Close');

  await addProfile('Grandma');
  await pressControl('Manage profiles');

  expect(screen.getByRole('button', { name: 'Add profile' })).toBeDisabled();
});
