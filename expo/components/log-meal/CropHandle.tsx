import type { CropCorner } from '@miska/core/photos/crop-area';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { radii, TOUCH_TARGET_SIZE } from '@/design-system/tokens';
import { useColors } from '@/design-system/use-colors';

import { type DragListener, DragTarget } from './DragTarget';

/** Points that one screen-reader adjustment moves the corner along each axis. */
const ADJUSTMENT_STEP = 16;
const OUTWARD_DIRECTIONS = { left: -1, top: -1, right: 1, bottom: 1 };

interface CropHandleProps {
  corner: CropCorner;
  position: { left: number; top: number };
  onDrag: DragListener;
}

export function CropHandle({ corner, position, onDrag }: CropHandleProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  function adjustCorner({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? ADJUSTMENT_STEP : -ADJUSTMENT_STEP;
    onDrag(step * OUTWARD_DIRECTIONS[corner.xEdge], step * OUTWARD_DIRECTIONS[corner.yEdge]);
  }

  return (
    <DragTarget
      accessible
      role="slider"
      aria-label={t(`logMeal.crop.corners.${corner.name}`)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={adjustCorner}
      onDrag={onDrag}
      style={[styles.target, position]}
    >
      <View
        style={[styles.knob, { backgroundColor: colors.action, borderColor: colors.onAction }]}
      />
    </DragTarget>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: { width: 24, height: 24, borderRadius: radii.full, borderWidth: 3 },
});
