import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityProps, StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/design-system/Icon';
import { Text } from '@/design-system/Text';
import { spacing } from '@/design-system/tokens';
import { Touchable } from '@/design-system/Touchable';
import { useColors } from '@/design-system/use-colors';

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** Spread `accessibilityProps` on the row: they offer Delete to a screen reader. */
  children: (accessibilityProps: AccessibilityProps) => ReactNode;
}

/** A swipe to the left reveals a Delete button behind the row. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  function renderDeleteButton(): ReactNode {
    return (
      <Touchable
        aria-hidden
        onPress={() => onDelete()}
        style={[styles.button, { backgroundColor: colors.danger }]}
      >
        <Icon icon={Trash} color="card" />
        <Text variant="captionStrong" color="card">
          {t('common.delete')}
        </Text>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      childrenContainerStyle={{ backgroundColor: colors.card }}
    >
      {children({
        accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
        onAccessibilityAction: ({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') {
            onDelete();
          }
        },
      })}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
});
