import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

import { recognizeSpeech } from './recognize-speech';

jest.mock('expo-speech-recognition', () => {
  const { EventEmitter } = jest.requireActual('expo');
  const methods = { start: jest.fn(), stop: jest.fn(), abort: jest.fn() };
  return { ExpoSpeechRecognitionModule: Object.assign(new EventEmitter(), methods) };
});

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

function startRecognition() {
  const controller = new AbortController();
  const result = recognizeSpeech({ language: 'uk' }, controller.signal);
  return { result, stop: () => controller.abort() };
}

async function emitEvent(name, payload) {
  recognizer.emit(name, payload);
  await jest.advanceTimersByTimeAsync(0);
}

afterEach(() => emitEvent('end'));

describe('recognizeSpeech', () => {
  it('includes the final segment that arrives after the stop', async () => {
    const { result, stop } = startRecognition();
    await emitEvent('start');

    stop();
    await emitEvent('result', { isFinal: false, results: [{ transcript: 'бор' }] });
    await emitEvent('result', { isFinal: true, results: [{ transcript: 'борщ' }] });
    await emitEvent('end');

    expect(await result).toEqual({ status: 'transcribed', transcript: 'борщ' });
  });

  it('keeps what was heard before an error', async () => {
    const { result } = startRecognition();

    await emitEvent('result', { isFinal: false, results: [{ transcript: 'борщ' }] });
    await emitEvent('error', { error: 'interrupted' });
    await emitEvent('end');

    expect(await result).toEqual({ status: 'transcribed', transcript: 'борщ' });
  });

  it.each([
    ['not-allowed', 'permissionDenied'],
    ['language-not-supported', 'languageUnavailable'],
    ['network', 'languageUnavailable'],
    ['no-speech', 'noSpeech'],
    ['too-many-requests', 'unknown'],
  ])('reports the error code %s as %s', async (error, reason) => {
    const { result } = startRecognition();

    await emitEvent('error', { error });
    await emitEvent('end');

    expect(await result).toEqual({ status: 'failed', reason });
  });

  it('defers a stop until the recogniser has started', async () => {
    startRecognition().stop();
    await jest.advanceTimersByTimeAsync(0);
    expect(recognizer.stop).not.toHaveBeenCalled();

    await emitEvent('start');

    expect(recognizer.stop).toHaveBeenCalledTimes(1);
  });

  it('aborts a recogniser that does not end after the stop', async () => {
    const { stop } = startRecognition();
    await emitEvent('start');

    stop();
    await jest.advanceTimersByTimeAsync(4000);

    expect(recognizer.abort).toHaveBeenCalledTimes(1);
  });
});
