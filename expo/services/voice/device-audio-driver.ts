import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { AudioDriver } from './audio-driver';
import { playAudio } from './play-audio';
import { recognizeSpeech } from './recognize-speech';
import { recordAudio } from './record-audio';

const ANDROID_13_API_LEVEL = 33;

/** Both libraries leave the iOS audio session active, which keeps other apps' audio paused. */
function deactivateAudioSession(): void {
  if (Platform.OS !== 'ios') {
    return;
  }
  try {
    ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, {
      notifyOthersOnDeactivation: true,
    });
  } catch {
    // iOS reports a session with running I/O as busy. The captured speech is still valid.
  }
}

export const deviceAudioDriver: AudioDriver = {
  async requestPermissions() {
    const permission = await ExpoSpeechRecognitionModule.requestPermissionsAsync();
    return permission.granted;
  },
  recognizeSpeech: (options, stopSignal) =>
    recognizeSpeech(options, stopSignal).finally(deactivateAudioSession),
  recordAudio: (stopSignal) => recordAudio(stopSignal).finally(deactivateAudioSession),
  playAudio,
  canTranscribeRecordings: Platform.OS !== 'android' || Platform.Version >= ANDROID_13_API_LEVEL,
};
