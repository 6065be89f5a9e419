import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './Layout';
import { Text } from './Text';
import { hideToast } from './Toast';
import { FLOATING_SHADOW, radii, spacing } from './tokens';
import { useAndroidBack } from './use-android-back';
import { useColors } from './use-colors';

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called when the user swipes down, taps outside or presses Android's back button. */
  onDismiss: () => void;
  /** Rendered in a portal at the root, so it cannot read the session's contexts. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function PresentedSheet({ title, onDismiss, children }: Omit<SheetProps, 'isVisible'>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    hideToast();
    modalRef.current?.present();
  }, []);

  useAndroidBack(onDismiss);

  function handleDismiss(): void {
    // The library also reports the dismissal that follows an unmount, when the ref is null.
    if (modalRef.current) {
      onDismiss();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      topInset={insets.top}
      backdropComponent={Backdrop}
      backgroundStyle={[styles.background, { backgroundColor: colors.card }]}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <Column
          gap="lg"
          aria-modal
          onAccessibilityEscape={onDismiss}
          style={[styles.content, { marginBottom: insets.bottom }]}
        >
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export function Sheet({ isVisible, ...props }: SheetProps): ReactNode {
  return isVisible ? <PresentedSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.card, boxShadow: FLOATING_SHADOW },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
