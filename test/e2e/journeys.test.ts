import { FAMILY_LOGIN_EMAIL } from '@dev/server/test-logins';
import { createUniqueEmail } from '@test/server/api-client';
import { beforeAll, expect, it, onTestFinished } from 'vitest';

import { startDevCommand } from './dev-command';
import { launchChromium } from './launch-chromium';
import {
  fillField,
  getCalorieRingLabel,
  pressButton,
  requestTypedEstimate,
  signIn,
  signUp,
} from './preview-actions';

const ACTION_TIMEOUT_MS = 60_000;

let devCommand, browser;

beforeAll(async () => {
  devCommand = await startDevCommand();
  return devCommand.stop;
});

beforeAll(async () => {
  browser = await launchChromium();
  // The first page load waits for Metro to bundle the app.
  const page = await browser.newPage();
  await page.goto(devCommand.metroUrl, { timeout: 0 });
  await page.close();
  return () => browser.close();
});

/** Each page has its own storage, like a separate phone. */
async function openPhone() {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: 'en-GB' });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  onTestFinished(() => page.close());
  return page;
}

async function openNewAccount(email = createUniqueEmail()) {
  const page = await openPhone();
  await signUp(page, devCommand, email);
  return page;
}

function expectCalorieRing(page) {
  return expect.poll(() => getCalorieRingLabel(page), { timeout: ACTION_TIMEOUT_MS });
}

it('logs a typed meal with a corrected portion', async () => {
  const page = await openNewAccount();

  await requestTypedEstimate(page);
  await pressButton(page, /^Eggs/);
  await fillField(page, 'Amount', '200');
  await pressButton(page, 'Save');

  await expectCalorieRing(page).toMatch(/^Eaten 390\skcal/);
});

it('logs a meal from a photo', async () => {
  const page = await openNewAccount();
  page.once('filechooser', (chooser) => chooser.setFiles('expo/assets/icon.png'));

  await pressButton(page, 'Log meal');
  await page.getByRole('radio', { name: 'Photo' }).click();
  await pressButton(page, 'Choose from library');
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await pressButton(page, 'Estimate');
  await pressButton(page, 'Save');

  await expectCalorieRing(page).toMatch(/^Eaten 555\skcal/);
});

it('keeps offline input through a restart and estimates it later', async () => {
  const page = await openNewAccount();
  await page.context().setOffline(true);
  await requestTypedEstimate(page);
  await page.getByText('No connection, saved as draft').waitFor();

  await page.context().setOffline(false);
  await page.goto(devCommand.metroUrl);
  await pressButton(page, /^two boiled eggs and toast/);
  await pressButton(page, 'Estimate');
  await page.getByRole('heading', { name: 'Review estimate' }).waitFor();
  await pressButton(page, 'Save');

  await expectCalorieRing(page).toMatch(/^Eaten 235\skcal/);
});

it('shows a saved meal on a new phone', async () => {
  const email = createUniqueEmail();
  const firstPhone = await openNewAccount(email);
  await requestTypedEstimate(firstPhone);
  await firstPhone.getByRole('heading', { name: 'Review estimate' }).waitFor();
  await Promise.all([firstPhone.waitForResponse('**/sync/push'), pressButton(firstPhone, 'Save')]);

  const newPhone = await openPhone();
  await signIn(newPhone, devCommand, email);

  await expectCalorieRing(newPhone).toMatch(/^Eaten 235\skcal/);
});

it('opens a family of four with the demo login', async () => {
  const page = await openPhone();

  await signIn(page, devCommand, FAMILY_LOGIN_EMAIL);

  const profiles = page.getByRole('radiogroup', { name: 'Active profile' }).getByRole('radio');
  await expect.poll(() => profiles.count(), { timeout: ACTION_TIMEOUT_MS }).toBe(4);
});
