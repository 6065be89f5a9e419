import { screen } from '@testing-library/react-native';
import { completeOnboarding } from '@test/app/first-run';
import { API_URL, backend } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { flushPendingWork, pressControl, renderApp, restartApp } from '@test/app/render-app';
import { setAirplaneMode, switchAiConsent } from '@test/app/settings';
import { createFakeServices } from '@test/fakes/create-fake-services';
import { Platform } from 'react-native';

import { getAccount } from '@/db/account-cache';

async function renderSettings(phoneOptions) {
  const phone = await createSignedInPhone(phoneOptions);
  await renderApp(phone.services, '/settings');
  return phone;
}

it('names the signed-in email address', async () => {
  await renderSettings({ account: { authUserId: 'parent@example.com' } });

  expect(screen.getByText('parent@example.com')).toBeOnTheScreen();
});

describe('language and units', () => {
  it('switches an open Today to the chosen language', async () => {
    const { services } = await createSignedInPhone();
    await renderApp(services);
    await pressControl('Settings');

    await pressControl('Українська', 'radio');
    await pressControl('Сьогодні');

    expect(screen.getByText('0 / 2 000 мл')).toBeOnTheScreen();
  });

  it('shows Today in the chosen units', async () => {
    await renderSettings();

    await pressControl('US', 'radio');
    await pressControl('Today');

    expect(screen.getByText('0 / 68 fl oz')).toBeOnTheScreen();
  });

  it('passes both to the widgets', async () => {
    const { services } = await renderSettings();

    await pressControl('US', 'radio');
    await pressControl('Українська', 'radio');

    expect(services.watchBridge.getWidgetSnapshot()).toMatchObject({ language: 'uk', units: 'us' });
  });

  it('keeps a choice that was made in airplane mode from a cold start', async () => {
    const { services } = await createSignedInPhone();
    setAirplaneMode(services, true);
    await renderApp(services, '/settings');

    await pressControl('US', 'radio');
    await restartApp(services);

    expect(screen.getByText('0 / 68 fl oz')).toBeOnTheScreen();
  });
});

describe('AI consent', () => {
  it('sends a new consent to the server', async () => {
    await renderSettings({ account: { aiConsentAt: null } });

    await switchAiConsent(true);

    expect(backend.account.aiConsentAt).toMatch(/^2027-01-07T11:00/);
  });

  it('applies a withdrawal at once while offline', async () => {
    const { services, database } = await renderSettings();
    setAirplaneMode(services, true);

    await switchAiConsent(false);

    expect(screen.getByText(/^Nothing is sent to the AI/)).toBeOnTheScreen();
    expect(getAccount(database).aiConsentAt).toBeNull();
  });

  it('sends an offline withdrawal after a restart and a reconnect', async () => {
    const { services } = await renderSettings();
    setAirplaneMode(services, true);
    await switchAiConsent(false);
    await restartApp(services);
    expect(backend.account.aiConsentAt).toBe('2027-01-01T08:00:00.000Z');

    setAirplaneMode(services, false);
    await flushPendingWork();

    expect(backend.account.aiConsentAt).toBeNull();
  });
});

describe('rows', () => {
  it.each([
    ['Profiles, Mum', 'Add profile'],
    ['Measurements, Mum', /^No measurements/],
    ['Free plan, 5 AI actions left today', /^More room at the table/],
    ['What the AI gets', /^The AI never gets profile names/],
    ['Widgets and watch', /^Touch and hold the Lock Screen/],
    ['What is stored where', /may send the audio to Apple or Google/],
    ['Wellness disclaimer', /not a medical device/],
    ['Privacy', /never sells your personal or health data/],
    ['Terms', /^Estimates can be wrong/],
    [/^About, Version \d+\.\d+\.\d+$/, /Mifflin–St Jeor/],
  ])('opens the page behind "%s"', async (rowName, expectedText) => {
    await renderSettings();

    await pressControl(rowName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  describe('on Android', () => {
    afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

    it('has no widgets row', async () => {
      const { services } = await createSignedInPhone();
      await renderApp(services);
      jest.replaceProperty(Platform, 'OS', 'android');

      await pressControl('Settings');

      expect(screen.getByText('Health and devices')).toBeOnTheScreen();
      expect(screen.queryByText('Widgets and watch')).not.toBeOnTheScreen();
    });
  });
});

describe('before sign-in', () => {
  it.each([
    ['Privacy', 'Export and deletion'],
    ['Terms', 'Not medical advice'],
  ])('opens %s', async (linkName, expectedHeading) => {
    await renderApp(createFakeServices(API_URL));
    await completeOnboarding();

    await pressControl(linkName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});
