import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from './Card';
import { Text } from './Text';
import { FLOATING_SHADOW, spacing } from './tokens';
import { useColors } from './use-colors';

interface DialogProps {
  title: string;
  text?: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A question or a short form, visible while it is mounted. It covers toasts. */
export function Dialog({ title, text, onDismiss, children }: DialogProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Card
            gap="lg"
            onAccessibilityEscape={onDismiss}
            style={[styles.card, { marginBottom: insets.bottom }]}
          >
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {text !== undefined && (
              <Text variant="detail" color="textSecondary">
                {text}
              </Text>
            )}
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  card: { padding: spacing.xl, boxShadow: FLOATING_SHADOW },
});
