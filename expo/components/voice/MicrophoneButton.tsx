import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii } from '@/design-system/tokens';
import { Touchable } from '@/design-system/Touchable';
import { useColors } from '@/design-system/use-colors';

import type { VoiceCapture } from './use-voice-capture';

const BUTTON_SIZE = 104;
const ICON_SIZE = 40;
const HOLD_DELAY_MS = 250;

/** Captures while it is held. A tap starts and stops too, since a screen reader cannot hold. */
export function MicrophoneButton({ capture }: { capture: VoiceCapture }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { height: windowHeight } = useWindowDimensions();
  const isHeldRef = useRef(false);
  const { isCapturing, startCapture, stopCapture } = capture;
  const Glyph = isCapturing ? Square : Mic;

  function handleHold(): void {
    isHeldRef.current = true;
    if (!isCapturing) {
      startCapture();
    }
  }

  function handleRelease(): void {
    if (isHeldRef.current) {
      isHeldRef.current = false;
      stopCapture();
    }
  }

  return (
    <Touchable
      aria-label={t(isCapturing ? 'logMeal.voice.stop' : 'logMeal.voice.start')}
      onPress={isCapturing ? stopCapture : startCapture}
      onLongPress={handleHold}
      onPressOut={handleRelease}
      delayLongPress={HOLD_DELAY_MS}
      // A finger that drifts must neither start a scroll nor end the capture.
      cancelable={false}
      pressRetentionOffset={windowHeight}
      style={[styles.button, { backgroundColor: isCapturing ? colors.danger : colors.action }]}
    >
      <View aria-hidden style={styles.icon}>
        <Glyph color={colors.onAction} size={ICON_SIZE} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  // The icon is replaced during a hold, and a touch whose target unmounts reports no release.
  icon: { pointerEvents: 'none' },
});
