import { act, screen } from '@testing-library/react-native';
import { holdMicrophone, openLogMeal, speakMeal, typeMeal } from '@test/app/log-meal';
import { backend } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { advanceTime, fillField, pressControl, renderApp } from '@test/app/render-app';

import { listDrafts } from '@/db/meals';

function openVoiceTab() {
  return openLogMeal({ preferences: { lastLogMealTab: 'voice' } });
}

it('shows the transcript while it listens', async () => {
  await openVoiceTab();

  await pressControl('Start recording');

  expect(screen.getByText('Listening…')).toBeOnTheScreen();
  expect(screen.getByLabelText('Transcript')).toHaveDisplayValue('two boiled eggs and toast');
});

it('stops when a hold ends', async () => {
  await openVoiceTab();

  await holdMicrophone();

  expect(screen.queryByText('Listening…')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Transcript')).toHaveDisplayValue('two boiled eggs and toast');
});

it('starts and stops with taps, for a screen reader', async () => {
  await openVoiceTab();
  await pressControl('Start recording');

  await pressControl('Stop recording');

  expect(screen.getByRole('button', { name: 'Estimate' })).toBeEnabled();
});

it('counts down the time left', async () => {
  await openVoiceTab();
  await pressControl('Start recording');

  await advanceTime(15_000);

  expect(screen.getByText('45 s left')).toBeOnTheScreen();
});

it('stops after 60 s', async () => {
  await openVoiceTab();
  await pressControl('Start recording');

  await advanceTime(60_000);

  expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
});

it('stops at 500 characters and says so', async () => {
  const { services } = await openVoiceTab();
  services.voiceInput.setTranscript('soup '.repeat(120));

  await pressControl('Start recording');

  expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  expect(screen.getByText('500 / 500')).toBeOnTheScreen();
});

it('stops on a tab switch and keeps the transcript', async () => {
  await openVoiceTab();
  await pressControl('Start recording');

  await pressControl('Text', 'radio');
  await pressControl('Estimate');

  expect(backend.estimateRequests).toMatchObject([{ text: 'two boiled eggs and toast' }]);
});

it('appends to the text that is already there', async () => {
  await openLogMeal();
  await typeMeal('tea,');

  await speakMeal();

  expect(screen.getByLabelText('Transcript')).toHaveDisplayValue('tea, two boiled eggs and toast');
});

it('estimates the edited transcript', async () => {
  await openVoiceTab();
  await holdMicrophone();

  await fillField('Transcript', 'three boiled eggs');
  await pressControl('Estimate');

  expect(backend.estimateRequests).toMatchObject([{ text: 'three boiled eggs' }]);
});

it('explains a denied permission, with a link to Settings', async () => {
  const { services } = await openVoiceTab();
  services.voiceInput.setFailureReason('permissionDenied');
  await holdMicrophone();

  await pressControl('Open Settings');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Miska needs the microphone/);
  expect(services.hasOpenedSystemSettings()).toBe(true);
});

it('explains in Ukrainian that the phone has no recogniser for it', async () => {
  const { services } = await createSignedInPhone({
    preferences: { language: 'uk', lastLogMealTab: 'voice' },
  });
  services.voiceInput.setFailureReason('languageUnavailable');
  await renderApp(services, '/log-meal');
  await pressControl('Почати запис');
  await pressControl('Зупинити запис');

  await pressControl('Перетворити на текст');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Телефон зараз не розпізнає українську/);
});

describe('the recording that replaces live recognition', () => {
  async function recordMeal() {
    const phone = await openVoiceTab();
    phone.services.voiceInput.setFailureReason('languageUnavailable');
    await holdMicrophone();
    return phone;
  }

  it('plays back', async () => {
    const { services } = await recordMeal();

    await pressControl('Play recording');

    expect(services.voiceInput.getPlayingUri()).toBe('file:///cache/recording-1.m4a');
  });

  it('stops playing when it is removed', async () => {
    const { services } = await recordMeal();
    await pressControl('Play recording');

    await pressControl('Remove recording');

    expect(services.voiceInput.getPlayingUri()).toBeNull();
  });

  it('is transcribed once recognition is available', async () => {
    const { services } = await recordMeal();
    services.voiceInput.setFailureReason(null);

    await pressControl('Turn into text');

    expect(screen.getByLabelText('Transcript')).toHaveDisplayValue('two boiled eggs and toast');
  });

  it('is kept on a draft while offline', async () => {
    const { services, database } = await recordMeal();
    act(() => services.networkMonitor.setConnected(false));

    await pressControl('Estimate');

    const [recordingUri] = services.fileStorage.listPaths();
    expect(screen.getByText('No connection, saved as draft')).toBeOnTheScreen();
    expect(listDrafts(database)).toMatchObject([{ source: 'voice', recordingUri }]);
  });

  it('is estimated from the text that the user types afterwards', async () => {
    await recordMeal();

    await fillField('Transcript', 'borscht');
    await pressControl('Estimate');

    expect(backend.estimateRequests).toMatchObject([{ text: 'borscht' }]);
  });

  it('is not omitted from the estimate of an earlier text', async () => {
    const { services } = await openLogMeal();
    services.voiceInput.setFailureReason('languageUnavailable');
    await typeMeal('tea');
    await speakMeal();

    await pressControl('Estimate');

    expect(screen.getByRole('alert')).toHaveTextContent(/turn the recording into text/);
  });

  it('needs text before an estimate', async () => {
    await recordMeal();

    await pressControl('Estimate');

    expect(screen.getByRole('alert')).toHaveTextContent(/turn the recording into text/);
    expect(backend.estimateRequests).toEqual([]);
  });
});
