import { createFakeVoiceInput } from '@test/fakes/voice-input.fake';

import { createVoiceInput } from './create-voice-input';
import { waitForAbort } from './wait-for-abort';

jest.useFakeTimers();

const OPTIONS = { language: 'en', onTranscript: () => {}, onRecordingFallback: () => {} };

async function captureSpeech(voiceInput) {
  const { result, stop } = voiceInput.startCapture(OPTIONS);
  await jest.advanceTimersByTimeAsync(2000);
  stop();
  return result;
}

describe('createVoiceInput', () => {
  it('returns the transcript when the capture is stopped', async () => {
    const voiceInput = createFakeVoiceInput();
    voiceInput.setTranscript('an apple');

    expect(await captureSpeech(voiceInput)).toEqual({
      status: 'transcribed',
      transcript: 'an apple',
    });
  });

  it('stops a capture after 60 seconds', async () => {
    const { result } = createFakeVoiceInput().startCapture(OPTIONS);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await result).toMatchObject({ status: 'transcribed' });
  });

  it('cancels a capture that is stopped during the permission request', async () => {
    const { result, stop } = createFakeVoiceInput().startCapture(OPTIONS);

    stop();

    expect(await result).toEqual({ status: 'cancelled' });
  });

  it('records audio when the language has no recogniser', async () => {
    const voiceInput = createFakeVoiceInput();
    voiceInput.setFailureReason('languageUnavailable');

    expect(await captureSpeech(voiceInput)).toMatchObject({ status: 'recorded' });
  });

  it.each(['permissionDenied', 'noSpeech'])('does not record audio after %s', async (reason) => {
    const voiceInput = createFakeVoiceInput();
    voiceInput.setFailureReason(reason);

    expect(await captureSpeech(voiceInput)).toEqual({ status: 'failed', reason });
  });

  it('records the retry when recognition fails only after the stop', async () => {
    const voiceInput = createVoiceInput({
      requestPermissions: async () => true,
      async recognizeSpeech(_options, stopSignal) {
        await waitForAbort(stopSignal);
        return { status: 'failed', reason: 'languageUnavailable' };
      },
      recordAudio: async () => ({ status: 'recorded', uri: 'file:///retry.m4a' }),
    });
    await captureSpeech(voiceInput);

    expect(await captureSpeech(voiceInput)).toMatchObject({ status: 'recorded' });
  });

  it('reports a native exception as a failure', async () => {
    const voiceInput = createVoiceInput({
      requestPermissions: async () => true,
      recognizeSpeech: () => Promise.reject(new Error('The audio input is busy')),
    });

    expect(await captureSpeech(voiceInput)).toEqual({ status: 'failed', reason: 'unknown' });
  });

  it('ends a playback before a capture starts', async () => {
    const voiceInput = createFakeVoiceInput();
    const playingUris = [];
    voiceInput.startPlayback('file:///draft.m4a');
    await jest.advanceTimersByTimeAsync(0);

    voiceInput.startCapture({
      ...OPTIONS,
      onTranscript: () => playingUris.push(voiceInput.getPlayingUri()),
    });
    await jest.advanceTimersByTimeAsync(0);

    expect(playingUris).toEqual([null]);
  });
});
