import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/design-system/Icon';
import { Text } from '@/design-system/Text';
import { spacing } from '@/design-system/tokens';
import { Touchable } from '@/design-system/Touchable';
import { useColors } from '@/design-system/use-colors';

type RowProps = Pick<PressableProps, 'disabled' | 'accessibilityActions' | 'onAccessibilityAction'>;

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** Spread `rowProps` on the row: they offer Delete to a screen reader. */
  children: (rowProps: RowProps) => ReactNode;
}

/** A swipe to the left reveals a Delete button behind the row. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  // Keeps a drag from ending as a tap on the row.
  const [isSwiped, setIsSwiped] = useState(false);

  const rowProps: RowProps = {
    disabled: isSwiped,
    accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'delete') {
        onDelete();
      }
    },
  };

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
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillClose={() => setIsSwiped(false)}
      childrenContainerStyle={{ backgroundColor: colors.card }}
    >
      {children(rowProps)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
});
