import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { waitForAbort } from './wait-for-abort';

function waitForPlaybackEnd(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (error) {
        reject(new Error(`Playback failed: ${error}`));
      } else if (didJustFinish) {
        resolve();
      }
    });
  });
}

export async function playAudio(uri: string, stopSignal: AbortSignal): Promise<void> {
  await setAudioModeAsync({
    allowsRecording: false,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
  const player = createAudioPlayer({ uri });
  try {
    player.play();
    await Promise.race([waitForPlaybackEnd(player), waitForAbort(stopSignal)]);
  } finally {
    player.pause();
    player.remove();
    player.release();
  }
}
